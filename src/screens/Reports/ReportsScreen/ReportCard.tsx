import Camera from 'lucide-react-native/icons/camera';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toPhotoId } from '@domain/photos';
import type { Report } from '@domain/reports';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';

import { AuthorRow } from '../AuthorRow';
import { DeliveryStatus } from '../DeliveryStatus';
import { PhotoImage } from '../PhotoImage';

type Props = { report: Report };

export function ReportCard({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const operation = useRow('operations', report.operation_id);
  const [firstPhotoId] = report.photo_paths.map(toPhotoId);
  const photoCount = report.photo_paths.length;

  return (
    <Card onPress={() => navigation.navigate('Report', { reportId: report.id })}>
      <AuthorRow report={report} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText numberOfLines={3}>{report.body}</AppText>
          {operation && (
            <InfoLine
              color="mutedText"
              icon={Siren}
              maxLines={2}
              size="small"
              text={operation.title}
            />
          )}
          {photoCount > 0 && (
            <InfoLine
              color="mutedText"
              icon={Camera}
              size="small"
              text={t('reports.photos.count', { count: photoCount })}
            />
          )}
        </View>
        {firstPhotoId !== undefined && (
          <PhotoImage
            key={firstPhotoId}
            label={t('reports.photos.label', { number: 1, total: photoCount })}
            photoId={firstPhotoId}
            size="thumbnail"
            style={styles.thumbnail}
          />
        )}
      </View>
      <DeliveryStatus report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.sm },
  thumbnail: { width: 88 },
});
