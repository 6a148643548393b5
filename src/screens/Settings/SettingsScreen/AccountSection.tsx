import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={KeyRound} />}
        onPress={() => navigation.navigate('Account')}
        subtitle={t('account.hint')}
        title={t('account.title')}
      />
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        onPress={() => navigation.navigate('Privacy')}
        subtitle={t('privacy.hint')}
        title={t('privacy.title')}
      />
      <AppText color="mutedText" variant="caption">
        {t('privacy.statement')}
      </AppText>
    </Card>
  );
}
