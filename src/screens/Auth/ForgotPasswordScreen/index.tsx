import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@domain/auth';
import { Button } from '@/components/atoms/Button';
import { CenteredCardLayout } from '@/components/templates/CenteredCardLayout';
import type { CodeRecipient } from '@/hooks/auth/useRecoveryForms';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { ScreenProps } from '@/types/navigation';

import { AuthFooter } from '../AuthFooter';
import { CodeRequestForm } from './CodeRequestForm';
import { CodeSignInForm } from './CodeSignInForm';

type Step =
  | { name: 'enter_code'; recipient: CodeRecipient }
  | { name: 'request_code'; recipient: Partial<CodeRecipient> };

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<Step>({
    name: 'request_code',
    recipient: { server: route.params?.server },
  });
  const subtitle =
    step.name === 'request_code'
      ? t('account.recovery.hint')
      : t('account.recovery.sent', {
          email: step.recipient.email,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        });

  return (
    <CenteredCardLayout
      footer={<AuthFooter />}
      subtitle={subtitle}
      title={t('account.recovery.forgot')}
    >
      {step.name === 'request_code' ? (
        <CodeRequestForm
          initialValues={step.recipient}
          onRequested={(recipient) => setStep({ name: 'enter_code', recipient })}
        />
      ) : (
        <>
          <CodeSignInForm recipient={step.recipient} />
          <Button
            label={t('account.recovery.requestAgain')}
            onPress={() => setStep({ ...step, name: 'request_code' })}
            variant="ghost"
          />
        </>
      )}
      <Button
        label={t('account.recovery.back')}
        onPress={() => navigation.popTo('SignIn')}
        variant="ghost"
      />
    </CenteredCardLayout>
  );
}
