import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';
import { useIsSettingUnsent } from '@/hooks/settings/useIsSettingUnsent';

export function DutySection(): ReactElement {
  const { t } = useTranslation();
  const isOnDuty = useCurrentMember()?.on_duty ?? true;
  const isUnsent = useIsSettingUnsent('on_duty');
  const setOnDuty = useCommand('setOnDuty');
  // A double tap must not take the member back off duty.
  const isDoubleTapWindow = useIsDoubleTapWindow(String(isOnDuty));

  return (
    <Card>
      <SwitchRow
        disabled={isDoubleTapWindow && isOnDuty}
        onValueChange={(value) => void setOnDuty(value)}
        subtitle={t('duty.hint')}
        title={t('duty.on')}
        value={isOnDuty}
      />
      {isUnsent && <InfoLine color="warning" icon={Clock} size="small" text={t('common.unsent')} />}
    </Card>
  );
}
