import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import { NewPasswordField } from '@/components/molecules/NewPasswordField';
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
        <NewPasswordField control={control} name="new_password" onSubmitEditing={submitForm} />
        {formError !== undefined && <Banner message={formError} tone="danger" />}
        <Button label={t('account.password.change')} loading={isSubmitting} onPress={submitForm} />
      </Card>
      <DeleteAccountButton variant="dangerOutline" />
    </AppScreen>
  );
}
