import type { Translations } from '../types';

export const stay: Translations['stay'] = {
  guestCount: {
    one: '%{count} huésped',
    other: '%{count} huéspedes',
  },
  nightCount: {
    one: '%{count} noche',
    other: '%{count} noches',
  },
  checkedIn: 'Check-in realizado',
  accessEnded:
    'Su acceso terminó a las %{time}. Consulte al hotel si necesita más tiempo. El check-out se hará automáticamente a las %{checkOutTime}.',
  booking: {
    instructions:
      'Para hacer el check-in, introduzca el código del correo de su reserva y su apellido.',
    code: 'Código de reserva',
    surname: 'Apellido',
    paste: 'Pegar el código',
    pasteFailed: 'No hay ningún código de reserva que pegar. Cópielo de su correo o escríbalo.',
    find: 'Buscar mi reserva',
    signedInAs: 'Ha iniciado sesión como %{email}.',
    lockedOut:
      'Demasiados intentos. Inténtelo de nuevo en %{duration} o pida al hotel que revise su reserva.',
  },
  scan: {
    title: 'Escanear el código QR',
    instructions: 'Apunte la cámara al código QR del correo de su reserva.',
    unrelatedCode:
      'Este código QR no es un código de reserva. Escanee el del correo de su reserva.',
    typeInstead: 'Escribir el código',
    refusedTitle: 'El acceso a la cámara está desactivado',
    refusedMessage:
      'Stayfob solo usa la cámara para leer su código de reserva. Permita el acceso o escriba el código.',
    allow: 'Permitir la cámara',
    openSettings: 'Abrir los ajustes',
    unavailable: 'La cámara no se ha iniciado',
  },
  checkIn: {
    title: 'Check-in',
    from: 'Check-in desde el',
    guests: 'Huéspedes',
    terms: 'Condiciones del hotel',
    defaultTerms: 'Se aplican las condiciones de su reserva.',
    readTerms: 'Leer todo',
    acceptTerms: 'Acepto las condiciones',
    action: 'Hacer el check-in',
    otherPhones:
      'El check-in cierra la sesión en sus otros móviles. Para compartir la llave, vuelva a iniciarla en ellos después.',
    needHelp: '¿Necesita ayuda?',
  },
  checkOut: {
    title: 'Check-out',
    action: 'Hacer el check-out',
    deadline: 'Check-out hasta el',
    submit: 'Hacer el check-out ahora',
    consequence:
      'Al hacer el check-out, el acceso a puertas y ascensores termina de inmediato en todos los móviles. Recoja antes sus pertenencias.',
    confirmTitle: '¿Dejar la habitación %{room}?',
    confirmMessage: 'No podrá volver a abrir la puerta. Esto no se puede deshacer.',
    done: 'Se ha completado el check-out de la habitación %{room}.',
  },
};
