import type { Translations } from '../types';

export const profile: Translations['profile'] = {
  account: 'Compte',
  name: 'Nom',
  addName: 'Ajouter votre nom',
  nameTitle: 'Votre nom',
  language: 'Langue',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter de ce téléphone\u00a0?',
  signOutMessage:
    'Ce téléphone n’ouvrira plus aucune porte avant une nouvelle connexion avec un code reçu par e-mail.',
  otherPhones: {
    action: 'Déconnecter les autres téléphones',
    hint: 'En cas de perte ou de partage',
    title: 'Déconnecter tous les autres téléphones\u00a0?',
    message: 'Ils cesseront aussitôt d’ouvrir les portes. Ce téléphone restera connecté.',
    done: 'Vos autres téléphones sont déconnectés',
  },
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte\u00a0?',
    message:
      'Votre nom et votre adresse e-mail seront effacés de votre compte, et tous vos téléphones déconnectés. Cette action est définitive.',
    retained:
      'L’hôtel conserve vos réservations, avec le nom et l’adresse e-mail associés. Chaque entrée de son journal des accès est conservée %{days} jours.',
    done: 'Votre compte a été supprimé',
    checkedInTitle: 'Enregistrez d’abord votre départ',
    checkedInMessage:
      'Votre compte contient la clé de la chambre %{room}. Vous pourrez le supprimer dès votre départ enregistré.',
  },
};
