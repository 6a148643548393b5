import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toPhotoId } from '@domain/photos';
import type { Report } from '@domain/reports';
import { InfoLine } from '@/components/atoms/InfoLine';
import { ProgressMeter } from '@/components/atoms/ProgressMeter';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { usePhotoUpload } from '@/hooks/reports/useUnsentReports';

type Props = { report: Report };

export function DeliveryStatus({ report }: Props): null | ReactElement {
  const { t } = useTranslation();
  const isUnsent = useIsUnsent(report.id);
  const upload = usePhotoUpload(report.photo_paths.map(toPhotoId));

  if (!isUnsent) {
    return null;
  }
  if (upload === null) {
    return <InfoLine color="warning" icon={Clock} size="small" text={t('common.unsent')} />;
  }
  const total = report.photo_paths.length;
  const percent = Math.round((100 * (upload.photoIndex + upload.fraction)) / total);
  const label = t('reports.photos.uploading', { number: upload.photoIndex + 1, total });
  return (
    <>
      <InfoLine color="warning" icon={CloudUpload} size="small" text={label} />
      <ProgressMeter label={label} max={100} tone="warning" value={percent} />
    </>
  );
}
