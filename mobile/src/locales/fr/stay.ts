import type { Translations } from '../types';

export const stay: Translations['stay'] = {
  guestCount: {
    one: '%{count} personne',
    other: '%{count} personnes',
  },
  nightCount: {
    one: '%{count} nuit',
    other: '%{count} nuits',
  },
  checkedIn: 'Arrivée enregistrée',
  accessEnded:
    'Votre accès a pris fin à %{time}. Contactez l’hôtel s’il vous faut plus de temps. Votre départ sera enregistré automatiquement à %{checkOutTime}.',
  booking: {
    instructions:
      'Pour enregistrer votre arrivée, saisissez le code de votre e-mail de réservation et votre nom de famille.',
    code: 'Code de réservation',
    surname: 'Nom de famille',
    paste: 'Coller le code',
    pasteFailed:
      'Aucun code de réservation à coller. Copiez-le depuis votre e-mail ou saisissez-le.',
    find: 'Trouver ma réservation',
    signedInAs: 'Vous utilisez l’adresse %{email}.',
    lockedOut:
      'Trop de tentatives. Réessayez dans %{duration} ou demandez à l’hôtel de vérifier votre réservation.',
  },
  scan: {
    title: 'Scanner le code QR',
    instructions: 'Visez le code QR de votre e-mail de réservation.',
    unrelatedCode:
      'Ce code QR n’est pas un code de réservation. Scannez celui de votre e-mail de réservation.',
    typeInstead: 'Saisir le code',
    refusedTitle: 'Accès à l’appareil photo désactivé',
    refusedMessage:
      'Stayfob utilise l’appareil photo uniquement pour lire votre code de réservation. Autorisez l’accès ou saisissez le code.',
    allow: 'Autoriser l’accès',
    openSettings: 'Ouvrir les réglages',
    unavailable: 'L’appareil photo n’a pas démarré',
  },
  checkIn: {
    title: 'Arrivée',
    from: 'Arrivée à partir du',
    guests: 'Personnes',
    terms: 'Conditions de l’hôtel',
    defaultTerms: 'Les conditions de votre réservation s’appliquent.',
    readTerms: 'Tout lire',
    acceptTerms: 'J’accepte les conditions',
    action: 'Enregistrer mon arrivée',
    otherPhones:
      'Enregistrer votre arrivée déconnecte vos autres téléphones. Pour partager la clé, reconnectez-les ensuite.',
    needHelp: 'Besoin d’aide\u00a0?',
  },
  checkOut: {
    title: 'Départ',
    action: 'Enregistrer mon départ',
    deadline: 'Départ au plus tard le',
    submit: 'Confirmer mon départ',
    consequence:
      'Dès votre départ enregistré, l’accès aux portes et aux ascenseurs prend fin sur tous les téléphones. Récupérez d’abord vos affaires.',
    confirmTitle: 'Libérer la chambre %{room}\u00a0?',
    confirmMessage: 'Vous ne pourrez plus ouvrir la porte. Cette action est définitive.',
    done: 'Votre départ de la chambre %{room} est enregistré.',
  },
};
