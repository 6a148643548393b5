import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { SharingNotice } from '@/components/organisms/SharingNotice';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';
import { useIsSettingUnsent } from '@/hooks/settings/useIsSettingUnsent';

export function SharingSection(): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useCurrentMember()?.sharing_enabled ?? false;
  const isUnsent = useIsSettingUnsent('sharing_enabled');
  const setSharingEnabled = useCommand('setSharingEnabled');
  // A double tap must not switch sharing back on.
  const isDoubleTapWindow = useIsDoubleTapWindow(String(isEnabled));

  return (
    <Card>
      <SwitchRow
        disabled={isDoubleTapWindow && !isEnabled}
        onValueChange={(value) => void setSharingEnabled(value)}
        subtitle={t('settings.sharingHint')}
        title={t('settings.sharing')}
        value={isEnabled}
      />
      {isUnsent && (
        <InfoLine color="warning" icon={Clock} size="small" text={t('settings.unsent')} />
      )}
      <SharingNotice showsTitles />
    </Card>
  );
}
