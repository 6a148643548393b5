/**
 * @jest-environment-options {"customExportConditions": ["android", "react-native", "require"]}
 */

import { defineAppTests } from './appTests';

defineAppTests('android');
