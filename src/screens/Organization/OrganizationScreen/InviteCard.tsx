import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Organization } from '@domain/organizations';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useInvitation } from '@/hooks/organization/useInvitation';
import { useJoinCodeRotation } from '@/hooks/organization/useOrganizationWrites';

type Props = { organization: Organization };

export function InviteCard({ organization }: Props): ReactElement {
  const { t } = useTranslation();
  const invitation = useInvitation(organization);
  const [isConfirming, setIsConfirming] = useState(false);
  const { errorMessage, isPending, submitWrite } = useJoinCodeRotation();

  async function rotateCode(): Promise<void> {
    if (await submitWrite(undefined, t('organization.rotation.done'))) {
      setIsConfirming(false);
    }
  }

  return (
    <Card>
      <AppText variant="subheading">{t('auth.organizationCode')}</AppText>
      <AppText color="mutedText">{t('organization.invite.hint')}</AppText>
      <AppText align="center" selectable style={styles.code} variant="title">
        {organization.join_code}
      </AppText>
      {invitation && (
        <>
          <AppText align="center" color="mutedText" selectable variant="caption">
            {invitation.link}
          </AppText>
          {invitation.shareInvitation && (
            <Button
              icon={Share}
              label={t('organization.invite.share')}
              onPress={invitation.shareInvitation}
            />
          )}
          <Button
            icon={Copy}
            label={t('organization.invite.copy')}
            onPress={invitation.copyLink}
            variant={invitation.shareInvitation ? 'secondary' : 'primary'}
          />
        </>
      )}
      <Button
        icon={RefreshCw}
        label={t('organization.rotation.action')}
        onPress={() => setIsConfirming(true)}
        variant="ghost"
      />
      <ConfirmSheet
        confirmLabel={t('organization.rotation.action')}
        loading={isPending}
        message={t('organization.rotation.message')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void rotateCode()}
        title={t('organization.rotation.title')}
        visible={isConfirming}
      >
        {errorMessage !== undefined && <Banner message={errorMessage} tone="danger" />}
      </ConfirmSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
