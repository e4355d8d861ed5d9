import type { MailTexts } from './en';

export const fr: MailTexts = {
  languageTag: 'fr',
  signIn: {
    subject: 'Votre code de connexion Stayfob',
    formatInstruction: (minutes) =>
      `Saisissez ce code dans l’application. Il est à usage unique et expire dans ${minutes} minutes.`,
    warning:
      'Toute personne ayant ce code peut utiliser la clé de votre chambre. L’hôtel ne vous le demandera jamais. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  },
  booking: {
    formatSubject: (hotel) => `Votre réservation\u00a0: ${hotel}`,
    instruction:
      'Pour enregistrer votre arrivée, connectez-vous à l’application Stayfob avec cette adresse e-mail. Saisissez ou scannez ensuite ce code de réservation, puis indiquez votre nom de famille.',
    qrCodeLabel: 'Votre code de réservation sous forme de code QR',
    formatArrival: (time) => `Arrivée à partir du ${time}`,
    formatDeparture: (time) => `Départ au plus tard le ${time}`,
  },
  checkOut: {
    formatSubject: (hotel) => `Votre départ a été enregistré\u00a0: ${hotel}`,
    formatNotice: (time) =>
      `Votre séjour a pris fin le ${time}. Nous avons donc enregistré votre départ. Votre téléphone ne donne plus accès aux portes ni aux ascenseurs de l’hôtel.`,
    help: 'Si vous avez oublié quelque chose dans la chambre ou souhaitez prolonger votre séjour, contactez l’hôtel. Merci de votre visite.',
  },
};
