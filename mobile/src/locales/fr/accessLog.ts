import type { Translations } from '../types';

export const accessLog: Translations['accessLog'] = {
  title: 'Journal des accès',
  history: {
    title: 'Votre historique d’accès',
    emptyTitle: 'Rien pour le moment',
    emptyMessage: 'Les portes et les étages utilisés pendant un séjour apparaissent ici.',
    emptyAction: 'Voir ma clé',
  },
  emptyTitle: 'Aucun accès pour le moment',
  emptyMessage: 'Les ouvertures, les étages activés et les refus sont conservés ici %{days} jours.',
  refresh: 'Actualiser',
  noMatchesMessage: 'Rien ne correspond à ces filtres sur les %{days} derniers jours.',
  filters: {
    label: 'Filtres',
    clear: 'Effacer les filtres',
    room: 'Chambre',
    area: 'Espace',
    guest: 'Client',
    result: 'Résultat',
    granted: 'Autorisé',
    denied: 'Refusé',
  },
  target: {
    room_door: 'Chambre %{name}',
    room_device: 'Chambre %{name}, commandes',
    lift_floor: '%{name}, étage %{floor}',
  },
  staffName: '%{name} (personnel)',
  deletedAccount: 'Compte supprimé',
  pending: 'En attente de réponse',
  door: {
    acked: 'Ouvert',
    failed: 'Non ouvert',
    timeout: 'La porte n’a pas répondu',
    lateSuccess:
      'Pas de réponse à temps\u00a0; la porte a confirmé l’ouverture avec %{delay} de retard',
    lateFailure:
      'Pas de réponse à temps\u00a0; la porte a signalé un échec avec %{delay} de retard',
  },
  lift: {
    acked: 'Activé',
    failed: 'Non activé',
    timeout: 'L’ascenseur n’a pas répondu',
    lateSuccess:
      'Pas de réponse à temps\u00a0; l’ascenseur a confirmé l’activation avec %{delay} de retard',
    lateFailure:
      'Pas de réponse à temps\u00a0; l’ascenseur a signalé un échec avec %{delay} de retard',
  },
  causes: {
    jammed: 'Non ouvert\u00a0: serrure coincée',
    low_battery: 'Non ouvert\u00a0: pile faible',
    deadbolt_engaged: 'Non ouvert\u00a0: verrouillé de l’intérieur',
    unreachable: 'Non ouvert\u00a0: serrure injoignable',
  },
  denial: {
    guest: {
      no_stay: 'Aucun séjour en cours',
      expired: 'Votre accès avait pris fin',
      not_granted: 'Non inclus dans votre clé',
      outside_hours: 'Fermé à cette heure',
    },
    staff: {
      no_stay: 'Refusé\u00a0: aucun séjour en cours',
      expired: 'Refusé\u00a0: séjour terminé',
      not_granted: 'Refusé\u00a0: accès non accordé',
      outside_hours: 'Refusé\u00a0: hors horaires',
    },
  },
  details: {
    person: 'Qui',
    time: 'Quand',
    deviceMessage: 'Message de l’appareil',
    filterByPerson: 'Voir l’activité de cette personne',
  },
};
