import type { Translations } from '../types';

export const profile: Translations['profile'] = {
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión en este teléfono?',
  signOutMessage:
    'Este teléfono no abrirá ninguna puerta hasta que vuelva a iniciar sesión con un código de su correo.',
};
