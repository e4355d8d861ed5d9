import type { Translations } from '../types';

export const privacy: Translations['privacy'] = {
  title: 'Privacidad',
  introduction: 'Qué guarda Stayfob sobre usted, quién lo ve y durante cuánto tiempo.',
  account: {
    title: 'Su cuenta',
    description:
      'Su correo, su idioma, la fecha de creación de la cuenta y, si lo añade, su nombre. En el caso del personal, también el hotel.',
    note: 'Su nombre y su correo se conservan hasta que elimine la cuenta. El personal puede hacerlo cuando se le da de baja del hotel.',
  },
  stays: {
    title: 'Sus estancias',
    description:
      'De cada reserva: correo, apellido, código, fechas, habitación, número de huéspedes, zonas permitidas y horas de check-in y check-out.',
    note: 'Son registros del hotel. Stayfob no los borra, ni siquiera con su cuenta. Consulte al hotel al respecto.',
  },
  access: {
    title: 'Puertas y controles',
    description:
      'Cada vez que abre una puerta, elige una planta o ajusta una luz, el aire acondicionado o una cortina: su cuenta, la hora y el resultado. También se registran los accesos denegados.',
    note: 'Se borra a los %{accessLogDays} días.',
  },
  visibility: {
    title: 'Quién lo ve',
    description:
      'El personal ve sus estancias en ese hotel y su uso de puertas y controles, con su nombre y su correo. Quien haya iniciado sesión en su cuenta ve la estancia actual y su historial de accesos. Quien gestiona Stayfob para el hotel custodia la base de datos, y su proveedor de correo le entrega los mensajes.',
    note: 'Otros huéspedes y otros hoteles no ven nada de esto.',
  },
  signIn: {
    title: 'Inicio de sesión',
    description:
      'El código de inicio de sesión se guarda de forma ilegible y vale %{codeMinutes} minutos. Para impedir que se adivine, cada solicitud de código y cada código o apellido incorrecto se contabiliza con su correo durante %{attemptHours} horas.',
    note: 'La sesión dura hasta %{guestSessionDays} días, o %{staffSessionDays} para el personal.',
  },
  phone: {
    title: 'En este móvil',
    description:
      'Su sesión, su perfil y un resumen de la estancia actual. La cámara solo lee el código QR de la reserva: no se guarda ni se envía ninguna imagen. La aplicación no consulta su ubicación.',
    note: 'Se borra al cerrar sesión.',
  },
  crashReports: {
    title: 'Informes de fallos',
    description:
      'Si la aplicación falla, puede enviar un informe al servicio Sentry: el error, datos técnicos del móvil y de la aplicación, y el identificador y el rol de su cuenta. No incluye correos ni códigos.',
    note: 'Se conservan el tiempo que fije el plan de Sentry del operador.',
  },
};
