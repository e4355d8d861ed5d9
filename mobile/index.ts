import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import type { Services } from './src/context/ServicesContext';
import { readAppConfig } from './src/platform/appConfig';
import { NativeDateTimeInput } from './src/platform/NativeDateTimeInput';
import { NativeQrScanner } from './src/platform/NativeQrScanner';
import { secureTokenStore } from './src/platform/secureTokenStore';
import { startCrashReporter } from './src/platform/sentryCrashReporter';

const { apiUrl, sentryDsn } = readAppConfig();

const services: Services = {
  apiUrl,
  crashReporter: startCrashReporter(sentryDsn),
  tokenStore: secureTokenStore,
  DateTimeInput: NativeDateTimeInput,
  QrScanner: NativeQrScanner,
};

registerRootComponent(() => createElement(App, { services }));
