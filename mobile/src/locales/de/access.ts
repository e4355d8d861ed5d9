import type { Translations } from '../types';

export const access: Translations['access'] = {};
