import type { Translations } from '../types';

export const controls: Translations['controls'] = {};
