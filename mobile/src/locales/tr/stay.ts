import type { Translations } from '../types';

export const stay: Translations['stay'] = {};
