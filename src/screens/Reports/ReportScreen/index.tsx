import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toPhotoId } from '@domain/photos';
import { findReportCoordinates, type Report } from '@domain/reports';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { OperationCard } from '@/components/organisms/OperationCard';
import { TargetMap } from '@/components/organisms/TargetMap';
import { AppScreen } from '@/components/templates/AppScreen';
import { RowLoader } from '@/components/templates/RowLoader';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useRowDetail } from '@/hooks/rows/useRowDetail';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';
import type { ScreenProps } from '@/types/navigation';

import { AuthorRow } from '../AuthorRow';
import { DeliveryStatus } from '../DeliveryStatus';
import { PhotoGrid } from '../PhotoGrid';
import { PositionCard } from '../PositionCard';

function OperationLink({ operationId }: { operationId: string }): null | ReactElement {
  const navigation = useAppNavigation();
  const { row } = useRowDetail('operations', operationId);
  return row ? (
    <OperationCard
      onPress={() => navigation.navigate('Operation', { operationId })}
      operation={row}
    />
  ) : null;
}

function ReportDetail({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const isAuthor = useCurrentMember()?.id === report.author_id;
  const moveReportPin = useCommand('moveReportPin');
  const coordinates = findReportCoordinates(report);

  return (
    <AppScreen title={t('reports.detailTitle')}>
      <Card>
        <AuthorRow report={report} />
        <DeliveryStatus report={report} />
        <AppText selectable variant="bodyLarge">
          {report.body}
        </AppText>
        <PhotoGrid photoIds={report.photo_paths.map(toPhotoId)} />
      </Card>
      {coordinates && <TargetMap target={coordinates} />}
      <PositionCard
        isAuthor={isAuthor}
        onMovePin={(pin) => moveReportPin(report, pin)}
        position={report}
      />
      {report.operation_id !== null && <OperationLink operationId={report.operation_id} />}
    </AppScreen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RowLoader collection="reports" id={route.params.reportId} title={t('reports.detailTitle')}>
      {(report) => <ReportDetail key={report.id} report={report} />}
    </RowLoader>
  );
}
