import type { Translations } from '../types';

export const accessLog: Translations['accessLog'] = {};
