import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROLES, type Member, type MemberPatch } from '@domain/members';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { FieldError } from '@/components/atoms/FieldError';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { Banner } from '@/components/molecules/Banner';
import { CheckRow } from '@/components/molecules/CheckRow';
import { ChipGroup } from '@/components/molecules/ChipGroup';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useMemberUpdate } from '@/hooks/members/useMemberUpdate';
import { useRows } from '@/hooks/rows/useRows';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { member: Member };

export function RoleAndTeamForm({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const { compareNames } = useFormatters();
  const teams = useRows('teams');
  const isOwnAccount = useCurrentMember()?.id === member.id;
  const { errorMessage, isPending, submitWrite } = useMemberUpdate(member.id);
  // Only touched fields are sent, so that saving does not undo another admin's change.
  const [patch, setPatch] = useState<MemberPatch>({});
  const { role = member.role, team_id = member.team_id } = patch;
  const isDirty = role !== member.role || team_id !== member.team_id;
  const guard = useDiscardGuard(isDirty);

  const roleOptions = ROLES.map((value) => (
    <CheckRow
      checked={value === role}
      key={value}
      onPress={() => setPatch({ ...patch, role: value })}
      role="radio"
      subtitle={t(`members.roleHints.${value}`)}
      title={t(`labels.role.${value}`)}
    />
  ));
  const teamOptions = teams
    .map(({ color, id, name }) => ({ dotColor: color, label: name, value: id }))
    .sort((a, b) => compareNames(a.label, b.label));

  const savePatch = async (): Promise<void> => {
    if (await submitWrite(patch, t('members.saved'))) {
      setPatch((latestPatch) => (latestPatch === patch ? {} : latestPatch));
    }
  };

  return (
    <>
      <SectionTitle title={t('members.role')} />
      <Card>
        <View aria-label={t('members.role')} role="radiogroup" style={styles.roles}>
          {roleOptions}
        </View>
      </Card>
      <SectionTitle title={t('members.team')} />
      <Card>
        <ChipGroup<null | string>
          label={t('members.team')}
          onChange={(value) => setPatch({ ...patch, team_id: value })}
          options={[{ label: t('members.noTeam'), value: null }, ...teamOptions]}
          value={team_id}
        />
      </Card>
      {isOwnAccount && role !== 'admin' && (
        <Banner message={t('members.ownRoleWarning')} tone="warning" />
      )}
      <FieldError message={errorMessage} />
      <Button
        disabled={!isDirty}
        label={t('common.save')}
        loading={isPending}
        onPress={() => void savePatch()}
        size="large"
      />
      <DiscardSheet guard={guard} />
    </>
  );
}

const styles = StyleSheet.create({
  roles: { gap: SPACING.sm },
});
