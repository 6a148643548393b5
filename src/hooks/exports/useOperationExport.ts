import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildExportFileName,
  MIME_TYPE_BY_EXPORT_FORMAT,
  type ExportFormat,
  type ExportQuery,
} from '@domain/exports';
import type { Operation } from '@domain/operations';
import { RequestError } from '@/data/requestError';
import { fetchExport } from '@/data/services/exports';

import { useRuntime } from '../runtime/useRuntime';
import { useOrganization } from '../session/useCurrentMember';
import { displayToast } from '../toasts/displayToast';

interface OperationExport {
  errorMessage: null | string;
  pendingFormat: ExportFormat | null;
  /** Downloads and saves one file. A call during another is ignored. */
  saveExport: (query: ExportQuery) => Promise<void>;
}

function describeFailure(t: TFunction, error: unknown): string {
  if (!(error instanceof RequestError)) {
    return t('exportFiles.saveFailed');
  }
  return error.code === 'payload_too_large' ? t('exportFiles.tooLarge') : t(`errors.${error.code}`);
}

export function useOperationExport(operation: Operation): OperationExport {
  const { t } = useTranslation();
  const { platform, sessions } = useRuntime();
  const organization = useOrganization();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [errorMessage, setErrorMessage] = useState<null | string>(null);
  // Two taps can arrive before the render that disables the button.
  const isLocked = useRef(false);

  async function saveExport(query: ExportQuery): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setPendingFormat(query.format);
    setErrorMessage(null);
    try {
      const fileName = buildExportFileName(operation, organization?.time_zone, query.format);
      const isSaved = await platform.files.saveDownload({
        bytes: await fetchExport(sessions.getSession().api, operation.id, query),
        fileName,
        mimeType: MIME_TYPE_BY_EXPORT_FORMAT[query.format],
      });
      if (isSaved) {
        displayToast({ message: t('exportFiles.saved', { fileName }), tone: 'success' });
      }
    } catch (error) {
      setErrorMessage(describeFailure(t, error));
    }
    isLocked.current = false;
    setPendingFormat(null);
  }

  return { errorMessage, pendingFormat, saveExport };
}
