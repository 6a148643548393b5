import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@domain/auth';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import { DeleteAccountButton } from '@/components/organisms/DeleteAccountButton';
import { AppScreen } from '@/components/templates/AppScreen';
import { usePasswordForm } from '@/hooks/auth/usePasswordForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, formError, isSubmitting, submitForm } = usePasswordForm(() =>
    navigation.goBack(),
  );
  return (
    <AppScreen title={t('account.title')}>
      <Card>
        <AppText variant="subheading">{t('auth.password')}</AppText>
        <FormTextField
          autoComplete="current-password"
          control={control}
          label={t('account.password.current')}
          name="current_password"
          secureTextEntry
        />
        <FormTextField
          autoComplete="new-password"
          control={control}
          enterKeyHint="go"
          hint={`${t('auth.passwordHint', { minimum: MIN_PASSWORD_LENGTH })} ${t('account.password.hint')}`}
          label={t('account.password.new')}
          name="new_password"
          onSubmitEditing={submitForm}
          secureTextEntry
        />
        {formError !== undefined && <Banner message={formError} tone="danger" />}
        <Button label={t('account.password.change')} loading={isSubmitting} onPress={submitForm} />
      </Card>
      <DeleteAccountButton variant="dangerOutline" />
    </AppScreen>
  );
}
