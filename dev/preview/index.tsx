import '@expo/metro-runtime';
import { App } from '@stayfob/mobile/src/App';
import type { Services } from '@stayfob/mobile/src/context/ServicesContext';
import { registerRootComponent } from 'expo';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserTokenStore } from './browserTokenStore';

const defaultApiUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
const apiUrl = new URLSearchParams(location.search).get('api') ?? defaultApiUrl;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL or the query parameter api');

const services: Services = {
  apiUrl,
  tokenStore: browserTokenStore,
  DateTimeInput: BrowserDateTimeInput,
};

registerRootComponent(() => <App services={services} />);
