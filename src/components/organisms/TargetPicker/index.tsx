import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { resolveLocation } from '@domain/coordinateText/location';
import type { Coordinates } from '@domain/geo';
import { SPACING } from '@/assets/theme/metrics';
import { Icon } from '@/components/atoms/Icon';
import { InfoLine } from '@/components/atoms/InfoLine';
import { ListRow } from '@/components/molecules/ListRow';
import { TextField } from '@/components/molecules/TextField';
import { useMapFeatures } from '@/hooks/map/useMapFeatures';
import { useMapPointRequest } from '@/hooks/map/useMapPointRequest';
import { useFormatters } from '@/hooks/text/useFormatters';

import { PickerMap } from './PickerMap';
import { PointWarningBanner } from './PointWarningBanner';

type Props = {
  error?: string;
  /** A sheet covers the console's map, so the picker keeps its own. */
  isInSheet?: boolean;
  /** Receives null while the text is not a valid point, so that a form cannot save an earlier one. */
  onChange: (coordinates: Coordinates | null) => void;
  value: Coordinates | null;
};

interface PickerInput {
  coordinates: Coordinates | null;
  /** Null for a press on the map. */
  text: null | string;
}

const MAX_MARKER_ROWS = 4;

export function TargetPicker({ error, isInSheet = false, onChange, value }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const markers = useMapFeatures('marker');
  const [lastInput, setLastInput] = useState<PickerInput>({ coordinates: null, text: null });
  const [isFocused, setIsFocused] = useState(false);

  // The form can also set `value`, which then replaces the last input.
  const isInputCurrent =
    lastInput.coordinates?.lat === value?.lat && lastInput.coordinates?.lng === value?.lng;
  const typedText = isInputCurrent ? lastInput.text : null;
  const isSetByPress = isInputCurrent && typedText === null;
  const location = typedText ? resolveLocation(typedText, markers) : null;
  const valueText = value ? formatCoordinates(value) : '';
  const fieldText = typedText ?? valueText;
  const parseMessage = location?.error ? t(`map.picker.errors.${location.error}`) : undefined;
  // Unfinished text is not a mistake, so its message is a hint until the field is left or submitted.
  const isEditing = isFocused && error === undefined;

  function applyInput(input: PickerInput): void {
    setLastInput(input);
    onChange(input.coordinates);
  }

  function applyMapPress(coordinates: Coordinates): void {
    applyInput({ coordinates, text: null });
  }

  function replaceText(coordinates: Coordinates): void {
    applyInput({ coordinates, text: formatCoordinates(coordinates) });
  }

  const hasAdjacentMap = useMapPointRequest({ onChange: applyMapPress, value });

  return (
    <View style={styles.container}>
      {(isInSheet || !hasAdjacentMap) && (
        <PickerMap center={isSetByPress ? null : value} onPress={applyMapPress} pin={value} />
      )}
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        error={isEditing ? undefined : (parseMessage ?? error)}
        hint={isEditing && parseMessage ? parseMessage : t('map.picker.hint')}
        label={t('map.picker.coordinates')}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) =>
          applyInput({ coordinates: resolveLocation(text, markers).coordinates, text })
        }
        onFocus={() => setIsFocused(true)}
        value={fieldText}
      />
      {location?.matches.slice(0, MAX_MARKER_ROWS).map(({ coordinates, id, label }) => (
        <ListRow
          key={id}
          leading={<Icon color="mutedText" icon={MapPin} />}
          onPress={() => replaceText(coordinates)}
          subtitle={formatCoordinates(coordinates)}
          title={label}
        />
      ))}
      {value && fieldText !== valueText && (
        <InfoLine icon={MapPin} size="small" text={t('map.picker.readAs', { point: valueText })} />
      )}
      {value && (
        <PointWarningBanner isTyped={typedText !== null} onSwap={replaceText} point={value} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
