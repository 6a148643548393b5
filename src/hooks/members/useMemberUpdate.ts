import { useTranslation } from 'react-i18next';

import type { MemberPatch } from '@domain/members';
import { patchMember } from '@/data/services/members';
import { useApiMutation } from '@/hooks/requests/useApiMutation';
import { showToast } from '@/hooks/toasts/showToast';

interface MemberUpdate {
  errorMessage: string | undefined;
  isPending: boolean;
  /** Resolves true once the server has stored the patch. Otherwise `errorMessage` is set. */
  updateMember: (patch: MemberPatch, successMessage: string) => Promise<boolean>;
}

export function useMemberUpdate(memberId: string): MemberUpdate {
  const { t } = useTranslation();
  const { error, isPending, mutateAsync } = useApiMutation(async (api, patch: MemberPatch) => ({
    members: [await patchMember(api, memberId, patch)],
  }));

  const updateMember: MemberUpdate['updateMember'] = async (patch, successMessage) => {
    try {
      await mutateAsync(patch);
    } catch {
      return false;
    }
    showToast({ message: successMessage, tone: 'success' });
    return true;
  };

  return { errorMessage: error ? t(`errors.${error.code}`) : undefined, isPending, updateMember };
}
