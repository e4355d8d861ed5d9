import type { Translations } from '../types';

export const auth: Translations['auth'] = {
  tagline: 'Votre téléphone est votre clé',
  title: 'Connexion',
  instructions: 'Utilisez l’adresse de votre réservation. Nous vous enverrons un code.',
  email: 'E-mail',
  sendCode: 'Envoyer le code',
  sessionExpired: 'Votre session a pris fin sur ce téléphone. Reconnectez-vous pour continuer.',
  codeTitle: 'Consultez vos e-mails',
  codeSentTo: 'Nous avons envoyé un code à %{length} chiffres à',
  code: 'Code à %{length} chiffres',
  verifying: 'Connexion en cours',
  resend: 'Envoyer un nouveau code',
  resendIn: 'Nouveau code possible dans %{time}',
  resent: 'Nous avons envoyé un nouveau code',
};
