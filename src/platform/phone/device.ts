// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { getLocales } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';

import type { Device } from '../types';

export const phoneDevice: Device = {
  createUuid: () => createUuid(),
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  kind: 'phone',
};
