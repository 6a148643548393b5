// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { getBatteryLevel, isBatteryCharging } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';

import { toBattery } from '@domain/contact';

import type { Device } from '../types';

export const phoneDevice: Device = {
  createUuid: () => createUuid(),
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  readBattery: async () => toBattery(await getBatteryLevel(), await isBatteryCharging()),
  kind: 'phone',
};
