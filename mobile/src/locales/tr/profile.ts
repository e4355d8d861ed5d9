import type { Translations } from '../types';

export const profile: Translations['profile'] = {
  signOut: 'Oturumu kapat',
  signOutTitle: 'Bu telefonda oturum kapatılsın mı?',
  signOutMessage:
    'E-postanıza gelen kodla yeniden oturum açana kadar bu telefon hiçbir kapıyı açmaz.',
};
