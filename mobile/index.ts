import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import type { Services } from './src/context/ServicesContext';
import { readApiUrl } from './src/platform/apiUrl';
import { NativeDateTimeInput } from './src/platform/NativeDateTimeInput';
import { NativeQrScanner } from './src/platform/NativeQrScanner';
import { secureTokenStore } from './src/platform/secureTokenStore';

const services: Services = {
  apiUrl: readApiUrl(),
  tokenStore: secureTokenStore,
  DateTimeInput: NativeDateTimeInput,
  QrScanner: NativeQrScanner,
};

registerRootComponent(() => createElement(App, { services }));
