import type { Translations } from '../types';

export const accessLog: Translations['accessLog'] = {
  title: 'Zugangsprotokoll',
  history: {
    title: 'Ihr Zugangsverlauf',
    emptyTitle: 'Noch keine Einträge',
    emptyMessage: 'Hier erscheinen Türen und Etagen, die Sie während eines Aufenthalts nutzen.',
    emptyAction: 'Zum Schlüssel',
  },
  emptyTitle: 'Noch keine Einträge',
  emptyMessage: 'Jede Öffnung, Etagenfreigabe und Ablehnung bleibt hier %{days} Tage gespeichert.',
  refresh: 'Aktualisieren',
  noMatchesMessage: 'In den letzten %{days} Tagen passt nichts zu diesen Filtern.',
  filters: {
    label: 'Filter',
    clear: 'Filter zurücksetzen',
    room: 'Zimmer',
    area: 'Bereich',
    guest: 'Gast',
    result: 'Ergebnis',
    granted: 'Erlaubt',
    denied: 'Abgelehnt',
  },
  target: {
    room_door: 'Zimmer %{name}',
    room_device: 'Zimmer %{name}, Steuerung',
    lift_floor: '%{name}, Etage %{floor}',
  },
  staffName: '%{name} (Personal)',
  deletedAccount: 'Gelöschtes Konto',
  pending: 'Wartet auf Antwort',
  door: {
    acked: 'Geöffnet',
    failed: 'Nicht geöffnet',
    timeout: 'Tür hat nicht geantwortet',
    lateSuccess: 'Keine rechtzeitige Antwort; die Tür meldete die Öffnung %{delay} zu spät',
    lateFailure:
      'Keine rechtzeitige Antwort; die Tür meldete %{delay} zu spät, dass sie geschlossen blieb',
  },
  lift: {
    acked: 'Freigegeben',
    failed: 'Nicht freigegeben',
    timeout: 'Aufzug hat nicht geantwortet',
    lateSuccess: 'Keine rechtzeitige Antwort; der Aufzug meldete die Freigabe %{delay} zu spät',
    lateFailure: 'Keine rechtzeitige Antwort; der Aufzug meldete %{delay} zu spät eine Störung',
  },
  causes: {
    jammed: 'Nicht geöffnet: Schloss klemmt',
    low_battery: 'Nicht geöffnet: Batterie schwach',
    deadbolt_engaged: 'Nicht geöffnet: von innen verriegelt',
    unreachable: 'Nicht geöffnet: Schloss nicht erreichbar',
  },
  denial: {
    guest: {
      no_stay: 'Sie waren nicht eingecheckt',
      expired: 'Ihr Zugang war abgelaufen',
      not_granted: 'Für Ihren Schlüssel nicht freigegeben',
      outside_hours: 'Zu dieser Zeit geschlossen',
    },
    staff: {
      no_stay: 'Abgelehnt: nicht eingecheckt',
      expired: 'Abgelehnt: Aufenthalt beendet',
      not_granted: 'Abgelehnt: keine Berechtigung',
      outside_hours: 'Abgelehnt: außerhalb der Öffnungszeiten',
    },
  },
  details: {
    person: 'Wer',
    time: 'Wann',
    deviceMessage: 'Meldung des Geräts',
    filterByPerson: 'Einträge dieser Person anzeigen',
  },
};
