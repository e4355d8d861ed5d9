import type { Translations } from '../types';

export const staff: Translations['staff'] = {};
