import type { Translations } from '../types';

export const auth: Translations['auth'] = {
  tagline: 'Ihr Handy ist Ihr Zimmerschlüssel',
  title: 'Anmelden',
  instructions: 'Verwenden Sie die Adresse aus Ihrer Buchung. Wir senden Ihnen einen Code.',
  email: 'E-Mail',
  sendCode: 'Code senden',
  sessionExpired: 'Sie wurden auf diesem Handy abgemeldet. Bitte melden Sie sich erneut an.',
  codeTitle: 'Prüfen Sie Ihr Postfach',
  codeSentTo: 'Wir haben einen %{length}-stelligen Code gesendet an',
  code: '%{length}-stelliger Code',
  verifying: 'Anmeldung läuft',
  resend: 'Neuen Code senden',
  resendIn: 'Neuen Code senden in %{time}',
  resent: 'Wir haben einen neuen Code gesendet',
};
