import type { Translations } from '../types';

export const errors: Translations['errors'] = {
  loadTitle: 'Chargement impossible',
  crash: {
    title: 'Un problème est survenu',
    message:
      'Redémarrez Stayfob pour continuer. Si cela se reproduit, la réception peut vous aider.',
    restart: 'Redémarrer',
  },
  reasons: {
    network: 'Pas de connexion. Vérifiez le Wi-Fi ou les données mobiles, puis réessayez.',
    invalid_request: 'Certaines informations ont été refusées. Vérifiez-les, puis réessayez.',
    unauthenticated: 'Votre session a pris fin. Reconnectez-vous.',
    invalid_code:
      'Ce code est incorrect ou a expiré. Utilisez le plus récent ou demandez-en un nouveau.',
    no_stay: 'Vous n’avez pas de séjour en cours ici. Enregistrez votre arrivée dans « Séjour ».',
    expired: 'Ce séjour est terminé. Contactez l’hôtel pour le prolonger.',
    not_granted: 'Votre clé n’inclut pas cet accès. Demandez à l’hôtel de l’ajouter.',
    outside_hours: 'Fermé actuellement. Revenez aux heures d’ouverture.',
    forbidden: 'Votre compte ne le permet pas. Connectez-vous avec un autre compte.',
    not_found: 'Cet élément n’existe plus. Revenez en arrière et actualisez la liste.',
    booking_not_found:
      'Réservation introuvable. Vérifiez le code et le nom. Elle est peut-être liée à une autre adresse e-mail.',
    device_offline: 'Cet appareil est hors ligne. Réessayez plus tard ou contactez la réception.',
    deadline_exceeded: 'La connexion était trop lente : rien n’a été envoyé. Réessayez.',
    checkin_not_open: 'Il est trop tôt pour enregistrer votre arrivée. Revenez à l’heure prévue.',
    room_not_ready: 'Votre chambre n’est pas encore prête. Réessayez bientôt ou contactez l’hôtel.',
    already_checked_in: 'Vous avez déjà un séjour en cours. Enregistrez d’abord votre départ.',
    invalid_status: 'Ce n’est plus possible pour ce séjour. La réception peut vous aider.',
    in_use: 'Ce n’est pas possible pendant un séjour. Réessayez après le départ.',
    duplicate: 'Cet élément existe déjà. Modifiez-le, puis réessayez.',
    payload_too_large: 'Le contenu est trop long. Raccourcissez-le, puis réessayez.',
    rate_limited: 'Trop de tentatives. Patientez un instant, puis réessayez.',
    internal_error: 'Un problème est survenu de notre côté. Réessayez.',
    unavailable: 'Stayfob est indisponible. Réessayez dans un instant.',
  },
  retryAfter: 'Trop de tentatives. Réessayez dans %{duration}.',
  checkInOpens: 'Vous pourrez enregistrer votre arrivée à partir du %{time}.',
  roomStatus: {
    occupied: 'La chambre %{room} est occupée. Enregistrez d’abord le départ du client.',
    needs_cleaning:
      'La chambre %{room} est à nettoyer. Marquez-la comme propre ou choisissez-en une autre.',
    out_of_service: 'La chambre %{room} est hors service. Choisissez-en une autre.',
    vacant_clean: 'L’état de la chambre %{room} vient de changer. Réessayez.',
  },
  roomReserved:
    'La chambre %{room} est réservée (%{dates}). Déplacez ou annulez d’abord ce séjour.',
  occupiedRequiresCheckIn:
    'Une chambre devient occupée à l’arrivée d’un client. Choisissez un autre état.',
  roomTypeHasRooms: {
    one: '%{count} chambre est de ce type. Attribuez-lui d’abord un autre type.',
    other: '%{count} chambres sont de ce type. Attribuez-leur d’abord un autre type.',
  },
  roomTypeHasStays: {
    one: '%{count} séjour utilise ce type de chambre. Modifiez-le ou annulez-le d’abord.',
    other: '%{count} séjours utilisent ce type de chambre. Modifiez-les ou annulez-les d’abord.',
  },
  areaDevice: 'Cet appareil ouvre un espace. Modifiez-le ou supprimez-le dans « Espaces ».',
  stayStatus: {
    booked: 'Ce séjour n’a pas commencé. Réessayez après l’arrivée.',
    checked_in:
      'Ce n’est pas possible après l’arrivée. Enregistrez le départ pour terminer le séjour.',
    checked_out:
      'Ce séjour est déjà terminé. Un nouveau séjour nécessite une nouvelle réservation.',
    cancelled: 'Ce séjour a été annulé. Un nouveau séjour nécessite une nouvelle réservation.',
  },
  duplicateValue: {
    number: 'Une autre chambre porte ce numéro. Choisissez-en un autre.',
    gateway_address:
      'Un autre appareil utilise cette adresse de passerelle. Choisissez-en une autre.',
  },
};
