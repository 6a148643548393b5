import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EXPORT_FORMATS } from '@domain/exports';
import { FIX_RETENTION_MS } from '@domain/fixes';
import { LOCALES } from '@domain/members';
import type { Operation } from '@domain/operations';
import { DAY_MS } from '@domain/time';
import { LANGUAGE_NAMES } from '@translations/languageNames';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { ChipGroup } from '@/components/molecules/ChipGroup';
import { useOperationExport } from '@/hooks/exports/useOperationExport';
import { useLocale } from '@/hooks/settings/useLocale';

type Props = { operation: Operation };

const LANGUAGE_OPTIONS = LOCALES.map((value) => ({ label: LANGUAGE_NAMES[value], value }));

export function ExportActions({ operation }: Props): ReactElement {
  const { t } = useTranslation();
  const appLocale = useLocale();
  const [locale, setLocale] = useState(appLocale);
  const { errorMessage, pendingFormat, saveExport } = useOperationExport(operation);

  return (
    <Card aria-label={t('exportFiles.title')}>
      <AppText color="mutedText" variant="label">
        {t('exportFiles.language')}
      </AppText>
      <ChipGroup
        label={t('exportFiles.language')}
        onChange={setLocale}
        options={LANGUAGE_OPTIONS}
        value={locale}
      />
      <View style={styles.buttons}>
        {EXPORT_FORMATS.map((format) => (
          <Button
            disabled={pendingFormat !== null}
            key={format}
            label={t(`exportFiles.actions.${format}`)}
            loading={pendingFormat === format}
            onPress={() => void saveExport({ format, locale })}
            style={styles.button}
            variant="secondary"
          />
        ))}
      </View>
      {errorMessage !== null && <Banner message={errorMessage} tone="danger" />}
      <AppText color="mutedText" variant="caption">
        {t('exportFiles.retention', { days: FIX_RETENTION_MS / DAY_MS })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%', paddingHorizontal: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
