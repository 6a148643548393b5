import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createPhonePlatform } from '@/platform/phone';
import { createRuntime } from '@/runtime/createRuntime';

import appConfig from './app.json';

// Created outside React, so that tracking and the Outbox outlive Android's activity.
const runtime = createRuntime(createPhonePlatform());

function PhoneApp() {
  return createElement(App, { runtime });
}

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
