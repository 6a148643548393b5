import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { channelId: string; onSend: () => void };

const REPLY_KEYS = ['acknowledge', 'onMyWay', 'standBy', 'negative'] as const;

export function QuickReplies({ channelId, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const sendMessage = useCommand('sendMessage');
  const [sentCount, setSentCount] = useState(0);
  const isDoubleTapWindow = useIsDoubleTapWindow(String(sentCount));

  function sendReply(reply: string): void {
    setSentCount(sentCount + 1);
    void sendMessage(channelId, reply);
    onSend();
  }

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      tabIndex={0}
    >
      {REPLY_KEYS.map((key) => t(`messages.quickReplies.${key}`)).map((reply) => (
        <Button
          disabled={isDoubleTapWindow}
          key={reply}
          label={reply}
          onPress={() => sendReply(reply)}
          style={styles.reply}
          variant="secondary"
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  reply: { borderRadius: RADIUS.pill },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
});
