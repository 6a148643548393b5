import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Team } from '@domain/teams';
import { TEAM_COLORS } from '@/assets/theme/teamColors';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { FormChipGroup } from '@/components/molecules/FormChipGroup';
import { FormTextField } from '@/components/molecules/FormTextField';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { TargetPicker } from '@/components/organisms/TargetPicker';
import { AppScreen } from '@/components/templates/AppScreen';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useTeamForm } from '@/hooks/teams/useTeamForm';
import { useTeamSave } from '@/hooks/teams/useTeamWrites';

import { DeleteTeamButton } from './DeleteTeamButton';

type Props = { team?: Team; title: string };

export function TeamForm({ team, title }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit } = useTeamForm(team);
  const { field: hasStation } = useController({ control, name: 'hasStation' });
  const { field: station, fieldState: stationState } = useController({ control, name: 'station' });
  const { errorMessage, submitWrite } = useTeamSave({ isNew: team === undefined });
  const guard = useDiscardGuard(formState.isDirty);

  const closeForm = (): void => {
    guard.allowExit();
    navigation.goBack();
  };
  const { isSubmitting, submitOnce } = useSubmitOnce(closeForm);
  const saveTeam = handleSubmit((input) =>
    submitOnce(() => submitWrite(input, t('teams.saved', { name: input.name }))),
  );

  return (
    <AppScreen
      footer={
        <>
          {errorMessage !== undefined && <Banner message={errorMessage} tone="danger" />}
          <Button
            label={t('common.save')}
            loading={isSubmitting}
            onPress={() => void saveTeam()}
            size="large"
          />
        </>
      }
      title={title}
    >
      <FormTextField autoCapitalize="words" control={control} label={t('teams.name')} name="name" />
      <FormChipGroup
        control={control}
        label={t('teams.color')}
        name="color"
        options={TEAM_COLORS.map(({ name, value }) => ({
          dotColor: value,
          label: t(`teams.colors.${name}`),
          value,
        }))}
      />
      <Card>
        <SwitchRow
          onValueChange={hasStation.onChange}
          subtitle={t('teams.stationHint')}
          title={t('teams.station')}
          value={hasStation.value}
        />
        {hasStation.value && (
          <TargetPicker
            error={stationState.invalid ? t('teams.stationRequired') : undefined}
            onChange={station.onChange}
            value={station.value}
          />
        )}
      </Card>
      {team && <DeleteTeamButton onDeleted={closeForm} team={team} />}
      <DiscardSheet guard={guard} />
    </AppScreen>
  );
}
