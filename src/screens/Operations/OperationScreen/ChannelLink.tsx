import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@domain/operations';
import { Card } from '@/components/atoms/Card';
import { CountBadge } from '@/components/atoms/CountBadge';
import { Icon } from '@/components/atoms/Icon';
import { ListRow } from '@/components/molecules/ListRow';
import { useChannelUnreadCount } from '@/hooks/messages/useChannelUnreadCount';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';
import { useHasRole } from '@/hooks/session/useCurrentMember';

type Props = { operation: Operation };

export function ChannelLink({ operation: { id, status } }: Props): null | ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useChannelUnreadCount(id);
  const isCached = useRow('channels', id) !== undefined;
  // The cache drops the channels of old operations, but a dispatcher may fetch any of them.
  const isFetchable = useHasRole('dispatcher') && status === 'closed';
  if (!isCached && !isFetchable) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('Channel', { channelId: id })}>
      <ListRow
        chevron
        leading={<Icon color="accent" icon={MessageSquare} />}
        title={t('tabs.messages')}
        trailing={<CountBadge {...unreadCount} tone="accent" />}
      />
    </Card>
  );
}
