import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canChangeMemberStatus, type Member } from '@domain/members';
import { Button } from '@/components/atoms/Button';
import { FieldError } from '@/components/atoms/FieldError';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useMemberUpdate } from '@/hooks/members/useMemberUpdate';

import { DeactivationSheet } from '../DeactivationSheet';

type Props = { member: Member };

const INACTIVE_STATUSES = ['rejected', 'suspended'] as const;

export function StatusActions({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const [statusToConfirm, setStatusToConfirm] = useState<(typeof INACTIVE_STATUSES)[number] | null>(
    null,
  );
  const { errorMessage, isPending, submitWrite } = useMemberUpdate(member.id);
  const isDoubleTapWindow = useIsDoubleTapWindow(member.status);
  const activation = member.status === 'suspended' ? 'reinstated' : 'approved';
  const inactiveStatus = INACTIVE_STATUSES.find((status) =>
    canChangeMemberStatus(member.status, status),
  );

  const activateMember = (): void => {
    void submitWrite(
      { status: 'active' },
      t(`members.${activation}.done`, { name: member.full_name }),
    );
  };

  return (
    <>
      <FieldError message={errorMessage} />
      {canChangeMemberStatus(member.status, 'active') && (
        <Button
          disabled={isDoubleTapWindow}
          icon={UserCheck}
          label={t(`members.${activation}.action`)}
          loading={isPending}
          onPress={activateMember}
          size="large"
        />
      )}
      {inactiveStatus && (
        <Button
          disabled={isDoubleTapWindow}
          icon={Ban}
          label={t(`members.${inactiveStatus}.action`)}
          onPress={() => setStatusToConfirm(inactiveStatus)}
          size="large"
          variant="dangerOutline"
        />
      )}
      {statusToConfirm && (
        <DeactivationSheet
          member={member}
          onClose={() => setStatusToConfirm(null)}
          status={statusToConfirm}
        />
      )}
    </>
  );
}
