import type { MailTexts } from './en';

export const es: MailTexts = {
  languageTag: 'es',
  signIn: {
    subject: 'Su código para iniciar sesión en Stayfob',
    formatInstruction: (minutes) =>
      `Introduzca este código en la aplicación. Es de un solo uso y caduca en ${minutes} minutos.`,
    warning:
      'Quien tenga este código puede usar la llave de su habitación. El hotel nunca se lo pedirá. Si no lo ha solicitado, ignore este correo.',
  },
  booking: {
    formatSubject: (hotel) => `Su reserva en ${hotel}`,
    instruction:
      'Para hacer el check-in, inicie sesión en la aplicación Stayfob con esta dirección de correo. Después escriba o escanee este código de reserva e introduzca su apellido.',
    qrCodeLabel: 'Su código de reserva en formato QR',
    formatArrival: (time) => `Check-in desde el ${time}`,
    formatDeparture: (time) => `Check-out hasta el ${time}`,
  },
  checkOut: {
    formatSubject: (hotel) => `Hemos hecho su check-out en ${hotel}`,
    formatNotice: (time) =>
      `Su estancia terminó el ${time}, por lo que hemos hecho su check-out. Su móvil ya no da acceso a las puertas ni a los ascensores del hotel.`,
    help: 'Si ha olvidado algo en la habitación o desea quedarse más tiempo, póngase en contacto con el hotel. Gracias por su visita.',
  },
};
