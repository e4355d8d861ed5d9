import type { Translations } from '../types';

export const privacy: Translations['privacy'] = {
  title: 'Confidentialité',
  introduction: 'Ce que Stayfob enregistre sur vous, qui le voit et pendant combien de temps.',
  account: {
    title: 'Votre compte',
    description:
      'Votre adresse e-mail, votre langue, la date de création du compte et, si vous l’indiquez, votre nom. Pour le personnel, l’hôtel également.',
    note: 'Votre nom et votre adresse e-mail sont conservés jusqu’à la suppression du compte. Le personnel peut le supprimer une fois retiré de l’hôtel.',
  },
  stays: {
    title: 'Vos séjours',
    description:
      'Pour chaque réservation\u00a0: adresse e-mail, nom, code, dates, chambre, nombre de personnes, espaces autorisés, heures d’arrivée et de départ.',
    note: 'Ce sont les registres de l’hôtel. Stayfob ne les supprime pas, même avec votre compte. Adressez-vous à l’hôtel.',
  },
  access: {
    title: 'Portes et commandes',
    description:
      'À chaque ouverture de porte, choix d’étage ou réglage de l’éclairage, de la climatisation ou d’un rideau\u00a0: votre compte, l’heure et le résultat. Les accès refusés sont aussi enregistrés.',
    note: 'Supprimé après %{accessLogDays} jours.',
  },
  visibility: {
    title: 'Qui y a accès',
    description:
      'Le personnel voit vos séjours dans son hôtel et votre usage des portes et des commandes, avec votre nom et votre adresse e-mail. Toute personne connectée à votre compte voit le séjour en cours et son historique d’accès. L’exploitant de Stayfob pour l’hôtel détient la base de données, et son prestataire de messagerie achemine vos e-mails.',
    note: 'Les autres clients et les autres hôtels n’en voient rien.',
  },
  signIn: {
    title: 'Connexion',
    description:
      'Un code de connexion est stocké sous forme illisible et reste valable %{codeMinutes} minutes. Pour empêcher de le deviner, chaque demande de code et chaque code ou nom erroné est comptabilisé pour votre adresse pendant %{attemptHours} heures.',
    note: 'Un téléphone reste connecté jusqu’à %{guestSessionDays} jours, ou %{staffSessionDays} pour le personnel.',
  },
  phone: {
    title: 'Sur ce téléphone',
    description:
      'Votre session, votre profil et un résumé du séjour en cours. L’appareil photo ne sert qu’à lire le code QR d’une réservation\u00a0: aucune image n’est enregistrée ni envoyée. L’application ne lit pas votre position.',
    note: 'Effacé lorsque vous vous déconnectez.',
  },
  crashReports: {
    title: 'Rapports d’erreur',
    description:
      'En cas de panne, l’application peut envoyer un rapport au service Sentry\u00a0: l’erreur, des détails techniques sur le téléphone et l’application, l’identifiant et le rôle de votre compte. Les adresses e-mail et les codes en sont exclus.',
    note: 'La durée de conservation dépend de l’offre Sentry de l’exploitant.',
  },
};
