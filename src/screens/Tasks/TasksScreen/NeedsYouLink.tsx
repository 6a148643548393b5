import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { CountBadge } from '@/components/atoms/CountBadge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { getAttentionTone } from '@/components/organisms/AttentionList/attentionItem';
import { useAttentionItems } from '@/components/organisms/AttentionList/useAttentionItems';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

const MAX_LISTED_KINDS = 2;

export function NeedsYouLink(): null | ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useAttentionItems();
  const kinds = [...new Set(items.map(({ kind }) => kind))].slice(0, MAX_LISTED_KINDS);
  const [mostUrgentKind] = kinds;
  if (mostUrgentKind === undefined) {
    return null;
  }
  const tone = getAttentionTone(mostUrgentKind);
  return (
    <Card onPress={() => navigation.navigate('NeedsYou')} tone={tone}>
      <ListRow
        chevron
        leading={<IconTile icon={BellRing} tone={tone} />}
        subtitle={kinds.map((kind) => t(`attention.kinds.${kind}`)).join(' · ')}
        title={t('attention.title')}
        trailing={<CountBadge count={items.length} />}
      />
    </Card>
  );
}
