import type { Translations } from '../types';

export const staffStays: Translations['staffStays'] = {};
