import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = {
  label: string;
  zoneId: string;
};

export function HazardWarning({ label, zoneId }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmHazardWarning = useCommand('confirmHazardWarning');
  return (
    <BottomSheet
      alwaysOnTop
      footer={
        <Button
          label={t('hazards.warning.confirm')}
          onPress={() => void confirmHazardWarning(zoneId)}
          size="large"
        />
      }
      header={<IconTile icon={TriangleAlert} size="large" tone="danger" />}
      title={t('hazards.warning.title')}
      visible
    >
      <AppText variant="bodyLarge">{t('hazards.warning.body', { label })}</AppText>
    </BottomSheet>
  );
}
