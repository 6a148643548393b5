import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ALERT_LEVELS, alertInputSchema, MAX_ALERT_LENGTH } from '@domain/alerts';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { APPEARANCE_BY_ALERT_LEVEL } from '@/components/molecules/AlertLevelIcon';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { FormChipGroup } from '@/components/molecules/FormChipGroup';
import { FormTextField } from '@/components/molecules/FormTextField';
import { AppScreen } from '@/components/templates/AppScreen';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useRows } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

import { DispatcherGate } from '../DispatcherGate';
import { useShouldAutoFocus } from '../useShouldAutoFocus';

const alertFormSchema = alertInputSchema.omit({ id: true });

function NewAlertForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { compareNames } = useFormatters();
  const shouldAutoFocus = useShouldAutoFocus();
  const sendAlert = useCommand('sendAlert');
  const teamOptions = useRows('teams')
    .map(({ color, id, name }) => ({ dotColor: color, label: name, value: id }))
    .sort((a, b) => compareNames(a.label, b.label));
  const { control, formState, handleSubmit } = useZodForm(alertFormSchema, {
    body: '',
    level: 'info',
    team_id: null,
  });
  const isCritical = useWatch({ control, name: 'level' }) === 'critical';
  const guard = useDiscardGuard(formState.isDirty);
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    guard.allowExit();
    navigation.popTo('Alerts');
  });
  const submitAlert = handleSubmit((details) => submitOnce(() => sendAlert(details)));

  return (
    <AppScreen
      footer={
        <Button
          icon={Megaphone}
          label={t(isCritical ? 'alerts.sendCritical' : 'alerts.send')}
          loading={isSubmitting}
          onPress={() => void submitAlert()}
          size="large"
          variant={isCritical ? 'danger' : 'primary'}
        />
      }
      title={t('alerts.newAlert')}
    >
      <FormTextField
        autoFocus={shouldAutoFocus}
        characterLimit={MAX_ALERT_LENGTH}
        control={control}
        label={t('alerts.fields.body')}
        multiline
        name="body"
      />
      <FormChipGroup
        control={control}
        label={t('alerts.fields.level')}
        name="level"
        options={ALERT_LEVELS.map((level) => ({
          icon: APPEARANCE_BY_ALERT_LEVEL[level].icon,
          label: t(`alerts.levels.${level}`),
          value: level,
        }))}
      />
      <AppText color="mutedText" variant="caption">
        {t('alerts.criticalHint')}
      </AppText>
      <FormChipGroup
        control={control}
        label={t('alerts.fields.audience')}
        name="team_id"
        options={[{ label: t('alerts.everyone'), value: null }, ...teamOptions]}
      />
      <DiscardSheet guard={guard} />
    </AppScreen>
  );
}

export function NewAlertScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DispatcherGate title={t('alerts.newAlert')}>
      <NewAlertForm />
    </DispatcherGate>
  );
}
