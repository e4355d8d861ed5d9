import type { Translations } from '../types';

export const controls: Translations['controls'] = {
  sections: {
    lights: 'Licht',
    climate: 'Klima',
    curtains: 'Vorhänge',
  },
  pending: 'Wird gesendet…',
  state: {
    on: 'Ein',
    off: 'Aus',
    open: 'Ganz offen',
    partlyOpen: '%{percentage} offen',
    closed: 'Geschlossen',
    unknown: 'Noch kein Status',
  },
  brightness: 'Helligkeit: %{name}',
  position: 'Position: %{name}',
  curtain: {
    open: 'Öffnen',
    stop: 'Stopp',
    close: 'Schließen',
  },
  aircon: {
    temperature: 'Temperatur',
    currentTemperature: 'Im Zimmer: %{temperature}',
    mode: 'Modus',
    modes: {
      cool: 'Kühlen',
      heat: 'Heizen',
      fan: 'Lüften',
      auto: 'Auto',
    },
    fanSpeed: 'Lüfterstufe',
    fanSpeeds: {
      low: 'Niedrig',
      med: 'Mittel',
      high: 'Hoch',
      auto: 'Auto',
    },
  },
};
