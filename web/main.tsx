import './configureZod';

import { createBrowserPlatform } from '@/platform/browser';

import { mountApp } from './mountApp';

mountApp(createBrowserPlatform());
