import type { Translations } from '../types';

export const profile: Translations['profile'] = {
  signOut: 'Abmelden',
  signOutTitle: 'Auf diesem Handy abmelden?',
  signOutMessage:
    'Dieses Handy öffnet keine Türen, bis Sie sich mit einem Code aus Ihrer E-Mail wieder anmelden.',
};
