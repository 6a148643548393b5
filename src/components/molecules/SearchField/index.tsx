import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { TextBox } from '@/components/atoms/TextBox';

type Props = {
  /** The placeholder and accessible name. Defaults to "Search". */
  label?: string;
  onChangeText: (query: string) => void;
  ref?: Ref<TextInput>;
  value: string;
};

export function SearchField({ label, onChangeText, ref, value }: Props): ReactElement {
  const { t } = useTranslation();
  const placeholder = label ?? t('common.search');
  return (
    <TextBox
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon color="mutedText" icon={Search} />}
      onChangeText={onChangeText}
      placeholder={placeholder}
      ref={ref}
      role="searchbox"
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
      value={value}
    />
  );
}
