import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForegroundColor } from '@/assets/theme/colors';
import { Icon } from '@/components/atoms/Icon';
import { isUnsentMessage, type ThreadMessage } from '@/hooks/messages/threadRows';

type Props = { color: ForegroundColor; message: ThreadMessage };

const APPEARANCE_BY_STATE = {
  refused: { icon: CircleAlert, labelKey: 'unsentItems.states.refused' },
  sent: { icon: Check, labelKey: 'messages.sent' },
  waiting: { icon: Clock, labelKey: 'common.unsent' },
} as const;

function getDeliveryState(message: ThreadMessage): keyof typeof APPEARANCE_BY_STATE {
  if (!isUnsentMessage(message)) {
    return 'sent';
  }
  return message.outboxItem.state === 'refused' ? 'refused' : 'waiting';
}

export function DeliveryIcon({ color, message }: Props): ReactElement {
  const { t } = useTranslation();
  const state = getDeliveryState(message);
  const { icon, labelKey } = APPEARANCE_BY_STATE[state];
  return (
    <View accessible aria-label={t(labelKey)} role="img">
      <Icon color={state === 'refused' ? 'danger' : color} icon={icon} size="small" />
    </View>
  );
}
