import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import { CenteredCardLayout } from '@/components/templates/CenteredCardLayout';
import { useSignInForm } from '@/hooks/auth/useSignInForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { AuthFooter } from '../AuthFooter';
import { EmailField } from '../EmailField';
import { ServerField } from '../ServerField';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, formError, getTypedServer, isSessionExpired, isSubmitting, submitForm } =
    useSignInForm();

  const openScreen = (name: 'ForgotPassword' | 'Register'): void => {
    const server = getTypedServer();
    navigation.navigate(name, server ? { server } : undefined);
  };

  return (
    <CenteredCardLayout footer={<AuthFooter />} title={t('auth.signIn')}>
      {isSessionExpired && <Banner message={t('auth.sessionExpired')} tone="warning" />}
      <ServerField control={control} name="server" />
      <EmailField control={control} name="email" />
      <FormTextField
        autoComplete="current-password"
        control={control}
        enterKeyHint="go"
        label={t('auth.password')}
        name="password"
        onSubmitEditing={submitForm}
        secureTextEntry
      />
      {formError !== undefined && <Banner message={formError} tone="danger" />}
      <Button label={t('auth.signIn')} loading={isSubmitting} onPress={submitForm} size="large" />
      <View style={styles.links}>
        <Button
          label={t('account.recovery.forgot')}
          onPress={() => openScreen('ForgotPassword')}
          style={styles.link}
          variant="ghost"
        />
        <Button
          label={t('auth.createAccount')}
          onPress={() => openScreen('Register')}
          style={styles.link}
          variant="ghost"
        />
      </View>
    </CenteredCardLayout>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, paddingHorizontal: 0 },
  links: { columnGap: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap' },
});
