import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@domain/teams';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useTeamDeletion } from '@/hooks/teams/useTeamWrites';

type Props = { onDeleted: () => void; team: Team };

export function DeleteTeamButton({ onDeleted, team: { id, name } }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { errorMessage, isPending, submitWrite } = useTeamDeletion();

  async function deleteTeam(): Promise<void> {
    if (await submitWrite(id, t('teams.deletion.done', { name }))) {
      onDeleted();
    }
  }

  return (
    <>
      <Button
        label={t('teams.deletion.action')}
        onPress={() => setIsConfirming(true)}
        variant="dangerOutline"
      />
      <ConfirmSheet
        confirmLabel={t('common.delete')}
        loading={isPending}
        message={t('teams.deletion.message')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void deleteTeam()}
        title={t('teams.deletion.title', { name })}
        visible={isConfirming}
      >
        {errorMessage !== undefined && <Banner message={errorMessage} tone="danger" />}
      </ConfirmSheet>
    </>
  );
}
