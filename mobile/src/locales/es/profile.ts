import type { Translations } from '../types';

export const profile: Translations['profile'] = {};
