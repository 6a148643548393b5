import Clock from 'lucide-react-native/icons/clock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Push } from '@domain/pushes';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { InfoLine } from '@/components/atoms/InfoLine';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useOpenPushTarget } from '@/hooks/pushes/useOpenPushTarget';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { standDown: Push };

export function StandDownPrompt({ standDown }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const confirmStandDown = useCommand('confirmStandDown');
  const openTarget = useOpenPushTarget();
  const { body, sent_at, target, title } = standDown;

  return (
    <BottomSheet
      alwaysOnTop
      footer={
        <>
          <Button
            label={t('notifications.confirmStandDown')}
            onPress={() => void confirmStandDown(standDown)}
            size="large"
          />
          {target && (
            <Button
              label={t('notifications.showDetails')}
              onPress={() => {
                openTarget(target);
                void confirmStandDown(standDown);
              }}
              size="large"
              variant="secondary"
            />
          )}
        </>
      }
      header={<IconTile icon={OctagonAlert} size="large" tone="warning" />}
      title={title}
      visible
    >
      <AppText variant="bodyLarge">{body}</AppText>
      <InfoLine color="mutedText" icon={Clock} text={formatDateTime(sent_at)} />
    </BottomSheet>
  );
}
