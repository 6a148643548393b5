import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Icon } from '@/components/atoms/Icon';
import { Banner } from '@/components/molecules/Banner';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { ListRow } from '@/components/molecules/ListRow';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useUnsentFixCount } from '@/hooks/outbox/useUnsentItems';
import { useHasReportDraft } from '@/hooks/reports/useReportDraft';
import { useDescribedUnsentItems } from '@/hooks/settings/useDescribedUnsentItems';

const MAX_LISTED_ITEMS = 5;

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isSigningOut, signOut } = useSignOut();
  const items = useDescribedUnsentItems();
  const fixCount = useUnsentFixCount();
  const hasReportDraft = useHasReportDraft();
  const hasUnsentData = items.length > 0 || fixCount > 0 || hasReportDraft;

  return (
    <>
      <Button
        icon={LogOut}
        label={t('auth.signOut.action')}
        onPress={() => setIsConfirming(true)}
        variant="dangerOutline"
      />
      <ConfirmSheet
        confirmLabel={t(hasUnsentData ? 'auth.signOut.discard' : 'auth.signOut.action')}
        loading={isSigningOut}
        message={t('auth.signOut.message')}
        onClose={() => setIsConfirming(false)}
        onConfirm={signOut}
        title={t('auth.signOut.title')}
        visible={isConfirming}
      >
        {items.length > 0 && (
          <Banner message={t('auth.signOut.lostItems', { count: items.length })} tone="danger" />
        )}
        {items.slice(0, MAX_LISTED_ITEMS).map(({ description, id, summary }) => (
          <ListRow
            key={id}
            leading={<Icon color="mutedText" icon={Clock} />}
            subtitle={summary}
            title={description}
          />
        ))}
        {items.length > MAX_LISTED_ITEMS && (
          <AppText color="mutedText">
            {t('auth.signOut.moreItems', { itemCount: items.length - MAX_LISTED_ITEMS })}
          </AppText>
        )}
        {fixCount > 0 && (
          <Banner message={t('auth.signOut.lostFixes', { count: fixCount })} tone="danger" />
        )}
        {hasReportDraft && <Banner message={t('reports.draft.lostOnSignOut')} tone="danger" />}
      </ConfirmSheet>
    </>
  );
}
