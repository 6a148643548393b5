import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isEvacuation, type Alert } from '@domain/alerts';
import { SECOND_MS } from '@domain/time';
import { MAX_CONTENT_WIDTH, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Pill } from '@/components/atoms/Pill';
import { ScrollArea } from '@/components/atoms/ScrollArea';
import { AlertLevelIcon } from '@/components/molecules/AlertLevelIcon';
import { DoubleTapGuard } from '@/components/molecules/BottomSheet/DoubleTapGuard';
import { SheetWindow } from '@/components/molecules/BottomSheet/SheetWindow';
import { useAlertByline } from '@/hooks/alerts/useAlertByline';
import { useAlertText } from '@/hooks/alerts/useAlertText';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useNow } from '@/hooks/time/useNow';

type Props = { alert: Alert; onDismiss: () => void; remainingCount: number };

export function CriticalAlert({ alert, onDismiss, remainingCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const { formatAge } = useFormatters();
  const nowMs = useNow(SECOND_MS);
  const byline = useAlertByline(alert);
  const text = useAlertText(alert);
  const title = t(isEvacuation(alert) ? 'alerts.evacuation.title' : 'alerts.criticalTitle');

  return (
    <SheetWindow alwaysOnTop label={title}>
      {/* Takes the keyboard focus, so that a member who is typing cannot press the button by accident. */}
      <View style={[styles.window, { backgroundColor: colors.dangerFill }]} tabIndex={-1}>
        <Card style={[styles.card, { marginBottom: insets.bottom, marginTop: insets.top }]}>
          <ScrollArea contentContainerStyle={styles.content} isAboveFooter>
            <AlertLevelIcon level="critical" size="large" />
            <AppText color="danger" role="heading" variant="heading">
              {title}
            </AppText>
            <AppText align="center" role="alert" style={styles.body} variant="title">
              {text}
            </AppText>
            <View>
              <Pill label={formatAge(nowMs - Date.parse(alert.sent_at))} tone="danger" />
            </View>
            <AppText align="center" color="mutedText">
              {byline}
            </AppText>
          </ScrollArea>
          {remainingCount > 0 && (
            <AppText align="center" color="warning" variant="label">
              {t('alerts.remaining', { count: remainingCount })}
            </AppText>
          )}
          <Button
            label={t('alerts.acknowledge')}
            onPress={onDismiss}
            size="large"
            variant="danger"
          />
        </Card>
      </View>
      <DoubleTapGuard contentKey={alert.id} />
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  body: { alignSelf: 'stretch' },
  card: { flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  content: { alignItems: 'center', flexGrow: 1, gap: SPACING.lg, justifyContent: 'center' },
  window: { alignItems: 'center', flex: 1, padding: SPACING.lg },
});
