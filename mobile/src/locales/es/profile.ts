import type { Translations } from '../types';

export const profile: Translations['profile'] = {
  account: 'Cuenta',
  name: 'Nombre',
  addName: 'Añada su nombre',
  nameTitle: 'Su nombre',
  language: 'Idioma',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión en este móvil?',
  signOutMessage:
    'Este móvil no abrirá ninguna puerta hasta que vuelva a iniciar sesión con un código de su correo.',
  otherPhones: {
    action: 'Cerrar sesión en otros móviles',
    hint: 'Si perdió uno o compartió su acceso',
    title: '¿Cerrar sesión en los demás móviles?',
    message: 'Dejarán de abrir puertas de inmediato. La sesión de este móvil seguirá abierta.',
    done: 'Se ha cerrado la sesión en los demás móviles',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar su cuenta?',
    message:
      'Su nombre y su correo se borrarán de su cuenta y se cerrará la sesión en todos los móviles. No se puede deshacer.',
    retained:
      'El hotel conserva sus reservas, con el apellido y el correo que figuran en ellas. Cada entrada del registro de accesos se conserva %{days} días.',
    done: 'Su cuenta se ha eliminado',
    checkedInTitle: 'Haga primero el check-out',
    checkedInMessage:
      'Su cuenta contiene la llave de la habitación %{room}. Podrá eliminarla en cuanto haga el check-out.',
  },
};
