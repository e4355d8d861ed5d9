import type { Translations } from '../types';

export const controls: Translations['controls'] = {
  sections: {
    lights: 'Éclairage',
    climate: 'Climatisation',
    curtains: 'Rideaux',
  },
  pending: 'Envoi…',
  state: {
    on: 'Allumé',
    off: 'Éteint',
    open: 'Ouvert',
    partlyOpen: 'Ouvert à %{percentage}',
    closed: 'Fermé',
    unknown: 'État inconnu',
  },
  brightness: 'Luminosité\u00a0: %{name}',
  position: 'Position\u00a0: %{name}',
  curtain: {
    open: 'Ouvrir',
    stop: 'Stop',
    close: 'Fermer',
  },
  aircon: {
    temperature: 'température',
    currentTemperature: 'Il fait %{temperature}',
    mode: 'Mode',
    modes: {
      cool: 'Froid',
      heat: 'Chaud',
      fan: 'Ventil.',
      auto: 'Auto',
    },
    fanSpeed: 'Vitesse de ventilation',
    fanSpeeds: {
      low: 'Faible',
      med: 'Moyenne',
      high: 'Forte',
      auto: 'Auto',
    },
  },
};
