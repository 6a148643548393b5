import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseServerAddress } from '@domain/serverAddress';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';

interface ServerField {
  defaultValue: string;
  isEditable: boolean;
  /** Outputs the server's origin. If the address is fixed, it ignores its input. */
  schema: z.ZodType<string, string>;
}

export function useServerField(): ServerField {
  const { t } = useTranslation();
  const { defaultUrl, isEditable } = useRuntime().platform.server;
  const previousUrl = useStoreSelector((state) => state.session.serverUrl);

  const schema = z.string().transform((text, context) => {
    if (!isEditable && defaultUrl !== null) {
      return defaultUrl;
    }
    const address = parseServerAddress(text);
    if ('error' in address) {
      context.addIssue(t(`auth.server.${address.error}`));
      return text;
    }
    return address.origin;
  });

  return { defaultValue: previousUrl ?? defaultUrl ?? '', isEditable, schema };
}
