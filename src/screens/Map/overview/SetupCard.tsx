import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { ListRow } from '@/components/molecules/ListRow';
import { useMapRenderer } from '@/hooks/map/useMapRenderer';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRows } from '@/hooks/rows/useRows';

/** An admin's remaining setup steps, until there is an operation or a task. */
export function SetupCard(): null | ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [organization] = useRows('organizations');
  const members = useRows('members');
  const teamCount = useRows('teams').length;
  const operationCount = useRows('operations').length;
  const taskCount = useRows('tasks').length;
  const { config } = useMapRenderer();
  const hasBaseMap = config.mapbox_token !== null || config.map_style_url !== null;
  const hasApplicant = members.some(({ status }) => status === 'pending');
  const steps = [
    { isDue: organization?.home_lat === null, name: 'homeView', screen: 'HomeView' },
    { isDue: organization?.time_zone === 'UTC', name: 'timeZone', screen: 'TimeZone' },
    { isDue: teamCount === 0, name: 'team', screen: 'NewTeam' },
    { isDue: members.length === 1, name: 'invitation', screen: 'Organization' },
    { isDue: hasApplicant, name: 'approval', screen: 'Members' },
  ] as const;
  const dueSteps = steps.filter(({ isDue }) => isDue);
  if (dueSteps.length === 0 || operationCount > 0 || taskCount > 0) {
    return null;
  }

  return (
    <Card>
      <AppText color="mutedText" variant="label">
        {t('desk.setup.title')}
      </AppText>
      {dueSteps.map(({ name, screen }) => (
        <ListRow
          key={name}
          onPress={() => navigation.navigate(screen)}
          subtitle={t(`desk.setup.${name}.hint`)}
          title={t(`desk.setup.${name}.action`)}
        />
      ))}
      {!hasBaseMap && (
        <AppText color="warning" variant="caption">
          {t('desk.setup.noBaseMap')}
        </AppText>
      )}
    </Card>
  );
}
