import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Operation } from '@domain/operations';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { OperationCard } from '@/components/organisms/OperationCard';
import { AppScreen } from '@/components/templates/AppScreen';
import { RowLoader } from '@/components/templates/RowLoader';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import type { ScreenProps } from '@/types/navigation';

import { ActivityList } from './ActivityList';
import { ChannelLink } from './ChannelLink';
import { CloseAction } from './CloseAction';
import { LeaveAction } from './LeaveAction';
import { OperationMap } from './OperationMap';
import { OperationSummary } from './OperationSummary';
import { RecordLink } from './RecordLink';
import { SafetyActions } from './SafetyActions';

function OperationDetail({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canDispatch = useHasRole('dispatcher') && operation.status === 'open';
  const params = { operationId: operation.id };
  // While dispatching, these follow the people and tasks, so that the answers are in view.
  const map = <OperationMap operation={operation} />;
  const recordLink = <RecordLink operationId={operation.id} />;

  return (
    <AppScreen
      footer={
        canDispatch && (
          <View style={styles.actions}>
            <Button
              label={t('dispatch.addPeople')}
              onPress={() => {
                navigation.navigate('AddRecipients', params);
              }}
              size="large"
              style={styles.action}
              variant="secondary"
            />
            <Button
              icon={Plus}
              label={t('dispatch.newTask')}
              onPress={() => {
                navigation.navigate('NewTask', params);
              }}
              size="large"
              style={styles.action}
            />
          </View>
        )
      }
      headerActions={
        canDispatch && (
          <Button
            label={t('common.edit')}
            onPress={() => {
              navigation.navigate('EditOperation', params);
            }}
            variant="ghost"
          />
        )
      }
      scrollable={false}
      title={t('operations.detailTitle')}
    >
      <ActivityList
        footer={
          <View style={styles.listFooter}>
            {canDispatch && map}
            {canDispatch && recordLink}
            <LeaveAction operation={operation} />
            {canDispatch && <CloseAction operation={operation} />}
          </View>
        }
        header={
          <View style={styles.summary}>
            <OperationCard operation={operation} />
            {canDispatch && <SafetyActions operation={operation} />}
            {!canDispatch && map}
            <OperationSummary operation={operation} />
            <ChannelLink operation={operation} />
            {!canDispatch && recordLink}
          </View>
        }
        operation={operation}
      />
    </AppScreen>
  );
}

export function OperationScreen({ route }: ScreenProps<'Operation'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RowLoader
      collection="operations"
      id={route.params.operationId}
      title={t('operations.detailTitle')}
    >
      {(operation) => <OperationDetail key={operation.id} operation={operation} />}
    </RowLoader>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  listFooter: { gap: SPACING.md, paddingTop: SPACING.xl },
  summary: { gap: SPACING.md, paddingBottom: SPACING.md },
});
