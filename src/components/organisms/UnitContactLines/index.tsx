import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import MapPin from 'lucide-react-native/icons/map-pin';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBatteryLow } from '@domain/contact';
import { SECOND_MS } from '@domain/time';
import { SPACING } from '@/assets/theme/metrics';
import { InfoLine } from '@/components/atoms/InfoLine';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';
import { useLastContactAt } from '@/hooks/units/useLastContactAt';
import { useLiveUnit } from '@/hooks/units/useLiveUnits';

type Props = { memberId: string };

/** A sharing member's last contact, and the state that their device last reported. */
export function UnitContactLines({ memberId }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatClockTime } = useFormatters();
  const nowMs = useNow(SECOND_MS);
  const unit = useLiveUnit(memberId);
  const contactAt = useLastContactAt(memberId);
  if (!unit?.sharing_enabled) {
    return null;
  }

  const report = unit.device_report;
  const contactText = contactAt
    ? t('contact.lastContact', {
        age: formatAge(nowMs - Date.parse(contactAt)),
        time: formatClockTime(contactAt),
      })
    : t('contact.none');
  return (
    <>
      <InfoLine
        color={unit.contact_lost_at ? 'danger' : undefined}
        icon={RadioTower}
        text={contactText}
      />
      {report && (
        <View style={styles.report}>
          <InfoLine
            color={report.gps === 'ok' ? 'mutedText' : 'warning'}
            icon={Satellite}
            size="small"
            text={t(`contact.gps.${report.gps}`)}
          />
          {report.battery && (
            <InfoLine
              color={isBatteryLow(report.battery) ? 'warning' : 'mutedText'}
              icon={isBatteryLow(report.battery) ? BatteryLow : BatteryMedium}
              size="small"
              text={t(report.battery.is_charging ? 'contact.batteryCharging' : 'contact.battery', {
                percent: report.battery.percent,
              })}
            />
          )}
          <InfoLine
            color={report.permission === 'background' ? 'mutedText' : 'warning'}
            icon={MapPin}
            size="small"
            text={t(`contact.permission.${report.permission}`)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  report: { columnGap: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
});
