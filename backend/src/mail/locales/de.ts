import type { MailTexts } from './en';

export const de: MailTexts = {
  languageTag: 'de',
  signIn: {
    subject: 'Ihr Anmeldecode für Stayfob',
    formatInstruction: (minutes) =>
      `Geben Sie diesen Code in der App ein. Er gilt einmal und läuft in ${minutes} Minuten ab.`,
    warning:
      'Wer diesen Code kennt, kann Ihren Zimmerschlüssel nutzen. Das Hotel fragt nie danach. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.',
  },
  booking: {
    formatSubject: (hotel) => `Ihre Buchung: ${hotel}`,
    instruction:
      'Melden Sie sich zum Einchecken mit dieser E-Mail-Adresse in der Stayfob-App an. Scannen Sie diesen Buchungscode oder tippen Sie ihn ein. Geben Sie dann Ihren Nachnamen an.',
    qrCodeLabel: 'Ihr Buchungscode als QR-Code',
    formatArrival: (time) => `Check-in ab: ${time}`,
    formatDeparture: (time) => `Check-out bis: ${time}`,
  },
  checkOut: {
    formatSubject: (hotel) => `Sie wurden ausgecheckt: ${hotel}`,
    formatNotice: (time) =>
      `Ihr Aufenthalt endete am ${time}. Wir haben Sie deshalb ausgecheckt. Ihr Handy öffnet die Türen und Aufzüge des Hotels nicht mehr.`,
    help: 'Wenn Sie etwas im Zimmer vergessen haben oder länger bleiben möchten, wenden Sie sich bitte an das Hotel. Vielen Dank für Ihren Besuch.',
  },
};
