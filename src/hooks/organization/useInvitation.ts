import { useTranslation } from 'react-i18next';

import { createInviteLinks, type Organization } from '@domain/organizations';
import { fetchPublicAddress } from '@/data/services/organization';
import { useApiQuery } from '@/hooks/requests/useApiQuery';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { displayToast } from '@/hooks/toasts/displayToast';

interface Invitation {
  copyLink: () => void;
  link: string;
  /** Null on a device without a share sheet. */
  shareInvitation: (() => void) | null;
}

/** Null while loading. Without a PUBLIC_URL, the link uses the address that this device uses. */
export function useInvitation({ join_code, name }: Organization): Invitation | null {
  const { t } = useTranslation();
  const { copyText, shareText } = useRuntime().platform.textSharing;
  const ownServerUrl = useStoreSelector((state) => state.session.serverUrl);
  const { data, isLoading } = useApiQuery(['publicAddress'], fetchPublicAddress);
  const serverUrl = data?.public_url ?? ownServerUrl;
  if (isLoading || serverUrl === null || join_code === null) {
    return null;
  }
  const links = createInviteLinks(serverUrl, join_code);
  const message = t('organization.invite.message', { ...links, code: join_code, name });
  const showFailure = (): void =>
    displayToast({ message: t('organization.invite.failed'), tone: 'danger' });
  const showCopied = (): void =>
    displayToast({ message: t('organization.invite.copied'), tone: 'success' });

  return {
    copyLink: () => void copyText(links.webLink).then(showCopied, showFailure),
    link: links.webLink,
    shareInvitation: shareText ? () => void shareText(message).catch(showFailure) : null,
  };
}
