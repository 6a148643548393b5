import { defineAppTests } from './appTests';

defineAppTests('ios');
