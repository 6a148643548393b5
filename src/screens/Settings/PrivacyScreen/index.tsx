import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIX_RETENTION_MS } from '@domain/fixes';
import { DAY_MS } from '@domain/time';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Banner } from '@/components/molecules/Banner';
import { ListRow } from '@/components/molecules/ListRow';
import { AppScreen } from '@/components/templates/AppScreen';

const TOPICS = [
  { icon: MapPin, name: 'position' },
  { icon: CalendarClock, name: 'history' },
  { icon: MessageSquare, name: 'content' },
  { icon: User, name: 'details' },
  { icon: MapIcon, name: 'map' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('privacy.title')}>
      <Banner icon={ShieldCheck} message={t('privacy.statement')} tone="success" />
      {TOPICS.map(({ icon, name }) => (
        <Card key={name}>
          <ListRow leading={<IconTile icon={icon} />} title={t(`privacy.${name}.title`)} />
          <AppText color="mutedText">
            {t(`privacy.${name}.text`, { days: FIX_RETENTION_MS / DAY_MS })}
          </AppText>
        </Card>
      ))}
    </AppScreen>
  );
}
