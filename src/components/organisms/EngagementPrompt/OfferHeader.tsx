import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { PriorityPill } from '@/components/molecules/PriorityPill';
import type { Offer } from '@/hooks/engagements/useOffers';

type Props = { offer: Offer; offerCount: number };

export function OfferHeader({ offer: { subject, task }, offerCount }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IncidentIcon type={subject.type} />
      <View style={styles.texts}>
        <AppText color="mutedText">
          {t(task ? 'offers.newTask' : 'offers.newOperation', {
            type: t(`labels.incidentType.${subject.type}`),
          })}
        </AppText>
        {offerCount > 1 && (
          <AppText color="warning" variant="caption">
            {t('offers.queuePosition', { offerCount })}
          </AppText>
        )}
      </View>
      <PriorityPill priority={subject.priority} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
