import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/molecules/Banner';
import { CheckRow } from '@/components/molecules/CheckRow';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { VirtualList } from '@/components/molecules/VirtualList';
import { AdminGate } from '@/components/templates/AdminGate';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatTimeZone, searchTimeZones } from '@/hooks/organization/searchTimeZones';
import { useOrganizationUpdate } from '@/hooks/organization/useOrganizationWrites';

export function TimeZoneScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const options = useMemo(() => searchTimeZones(query), [query]);
  const { errorMessage, submitWrite } = useOrganizationUpdate();
  const title = t('organization.timeZone.title');

  async function saveTimeZone(time_zone: string): Promise<void> {
    if (await submitWrite({ time_zone }, t('organization.saved'))) {
      navigation.goBack();
    }
  }

  return (
    <AdminGate title={title}>
      {({ time_zone }) => (
        <AppScreen scrollable={false} subtitle={formatTimeZone(time_zone)} title={title}>
          <SearchField
            label={t('organization.timeZone.search')}
            onChangeText={setQuery}
            value={query}
          />
          {errorMessage !== undefined && <Banner message={errorMessage} tone="danger" />}
          <VirtualList
            data={options}
            ListEmptyComponent={
              <EmptyState
                hint={t('organization.timeZone.noMatchesHint')}
                icon={Globe}
                title={t('organization.timeZone.noMatches')}
              />
            }
            renderItem={({ item: { cities, id } }) => (
              <CheckRow
                checked={id === time_zone}
                onPress={() => void saveTimeZone(id)}
                role="radio"
                subtitle={cities}
                title={formatTimeZone(id)}
              />
            )}
          />
        </AppScreen>
      )}
    </AdminGate>
  );
}
