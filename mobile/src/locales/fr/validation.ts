import type { Translations } from '../types';

export const validation: Translations['validation'] = {};
