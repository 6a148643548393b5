import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';

import { countCharacters } from '@domain/fields';
import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@domain/messages';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { TextBox } from '@/components/atoms/TextBox';
import { useMessageDraft } from '@/hooks/messages/useMessageDraft';
import { useCommand } from '@/hooks/outbox/useCommand';

import { QuickReplies } from './QuickReplies';

type Props = { channelId: string; onSend: () => void };

/** Only a browser reports the optional fields, and `code` only for a physical key. */
type KeyPress = { code?: string; isComposing?: boolean; key: string; shiftKey?: boolean };

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

function isSendKey({ code, isComposing, key, shiftKey }: KeyPress): boolean {
  return key === 'Enter' && Boolean(code) && !shiftKey && !isComposing;
}

export function Composer({ channelId, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useMessageDraft(channelId);
  const sendDraft = useCommand('sendMessageDraft');
  const { data: body, success: canSend } = messageBodySchema.safeParse(text);
  const length = countCharacters(body ?? text.trim());
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function submitDraft(): void {
    if (canSend) {
      void sendDraft(channelId);
      onSend();
    }
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (isSendKey(event.nativeEvent)) {
      event.preventDefault();
      submitDraft();
    }
  }

  return (
    <>
      {text === '' && <QuickReplies channelId={channelId} onSend={onSend} />}
      {length >= COUNTER_THRESHOLD && (
        <AppText align="right" color={isTooLong ? 'danger' : 'mutedText'} variant="caption">
          {t(isTooLong ? 'messages.tooLong' : 'messages.length', {
            length,
            maximum: MAX_MESSAGE_LENGTH,
          })}
        </AppText>
      )}
      <TextBox
        aria-label={t('messages.field')}
        autoGrow
        invalid={isTooLong}
        multiline
        onChangeText={setText}
        onKeyPress={handleKeyPress}
        placeholder={t('messages.field')}
        trailing={
          <IconButton
            disabled={!canSend}
            icon={Send}
            label={t('messages.send')}
            onPress={submitDraft}
            style={styles.sendButton}
            variant="primary"
          />
        }
        value={text}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sendButton: { alignSelf: 'flex-end', margin: SPACING.xs },
});
