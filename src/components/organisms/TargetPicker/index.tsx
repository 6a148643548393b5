import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseCoordinates } from '@domain/coordinateText';
import type { Coordinates } from '@domain/geo';
import { SPACING } from '@/assets/theme/metrics';
import { MapFrame } from '@/components/atoms/MapFrame';
import { MapUnavailable } from '@/components/molecules/MapUnavailable';
import { TextField } from '@/components/molecules/TextField';
import { MapCanvas } from '@/components/organisms/MapCanvas';
import { usePerimetersSource } from '@/hooks/map/sources/usePerimetersSource';
import { usePinSource } from '@/hooks/map/sources/usePinSource';
import { usePickerCamera } from '@/hooks/map/usePickerCamera';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = {
  error?: string;
  /** Receives null while the text is not a valid point, so that a form cannot save an earlier one. */
  onChange: (coordinates: Coordinates | null) => void;
  value: Coordinates | null;
};

interface PickerInput {
  coordinates: Coordinates | null;
  /** Null for a press on the map. */
  text: null | string;
}

const MAP_HEIGHT = 240;

export function TargetPicker({ error, onChange, value }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const [lastInput, setLastInput] = useState<PickerInput>({ coordinates: null, text: null });
  const [isFocused, setIsFocused] = useState(false);

  // The form can also set `value`, which then replaces the last input.
  const isInputCurrent =
    lastInput.coordinates?.lat === value?.lat && lastInput.coordinates?.lng === value?.lng;
  const typedText = isInputCurrent ? lastInput.text : null;
  const parseError = typedText ? parseCoordinates(typedText).error : null;
  const isParseErrorShown = parseError !== null && (!isFocused || error !== undefined);

  const isSetByPress = isInputCurrent && typedText === null;
  const camera = usePickerCamera(isSetByPress ? null : value);
  const sources = [usePerimetersSource(), usePinSource(value)];

  function applyInput(input: PickerInput): void {
    setLastInput(input);
    onChange(input.coordinates);
  }

  return (
    <View style={styles.container}>
      <MapFrame height={MAP_HEIGHT}>
        <MapCanvas
          accessibilityLabel={t('map.picker.map')}
          camera={camera}
          fallback={<MapUnavailable hint={t('map.picker.typeInstead')} />}
          onPress={({ coordinates }) => applyInput({ coordinates, text: null })}
          sources={sources}
        />
      </MapFrame>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        error={isParseErrorShown ? t(`map.picker.errors.${parseError}`) : error}
        hint={t('map.picker.hint')}
        keyboardType="numbers-and-punctuation"
        label={t('map.picker.coordinates')}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) =>
          applyInput({ coordinates: parseCoordinates(text).coordinates, text })
        }
        onFocus={() => setIsFocused(true)}
        value={typedText ?? (value ? formatCoordinates(value) : '')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
