import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@domain/auth';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import { CenteredCardLayout } from '@/components/templates/CenteredCardLayout';
import { useRegistrationForm } from '@/hooks/auth/useRegistrationForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { ScreenProps } from '@/types/navigation';

import { AuthFooter } from '../AuthFooter';
import { EmailField } from '../EmailField';
import { ServerField } from '../ServerField';

export function RegisterScreen({ route }: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, formError, isSubmitting, submitForm } = useRegistrationForm(route.params);

  return (
    <CenteredCardLayout
      footer={<AuthFooter />}
      subtitle={t('auth.registrationHint')}
      title={t('auth.createAccount')}
    >
      <ServerField control={control} name="server" />
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        control={control}
        label={t('auth.fullName')}
        name="full_name"
      />
      <EmailField control={control} name="email" />
      <FormTextField
        autoComplete="new-password"
        control={control}
        hint={t('auth.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        label={t('auth.password')}
        name="password"
        secureTextEntry
      />
      <FormTextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={control}
        enterKeyHint="go"
        hint={t('auth.organizationCodeHint')}
        label={t('auth.organizationCode')}
        name="organization_code"
        onSubmitEditing={submitForm}
      />
      {formError !== undefined && <Banner message={formError} tone="danger" />}
      <Button label={t('auth.register')} loading={isSubmitting} onPress={submitForm} size="large" />
      <Button
        label={t('auth.existingAccount')}
        onPress={() => navigation.popTo('SignIn')}
        variant="ghost"
      />
    </CenteredCardLayout>
  );
}
