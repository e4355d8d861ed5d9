import type { Translations } from '../types';

export const auth: Translations['auth'] = {};
