import type { Translations } from '../types';

export const profile: Translations['profile'] = {
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter de ce téléphone\u00a0?',
  signOutMessage:
    'Ce téléphone n’ouvrira plus aucune porte avant une nouvelle connexion avec un code reçu par e-mail.',
};
