import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { ChipGroup } from '@/components/molecules/ChipGroup';
import { usePreferences } from '@/hooks/session/usePreferences';

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const { changePreferences, preferences } = usePreferences();
  return (
    <Card>
      <AppText variant="subheading">{t('settings.theme')}</AppText>
      <ChipGroup
        label={t('settings.theme')}
        onChange={(colorScheme) => changePreferences({ colorScheme })}
        options={[
          { icon: Moon, label: t('settings.darkTheme'), value: 'dark' },
          { icon: Sun, label: t('settings.lightTheme'), value: 'light' },
        ]}
        value={preferences.colorScheme}
      />
    </Card>
  );
}
