import type { Translations } from '../types';

export const errors: Translations['errors'] = {};
