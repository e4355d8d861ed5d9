import type { Translations } from '../types';

export const controls: Translations['controls'] = {
  sections: {
    lights: 'Luces',
    climate: 'Climatización',
    curtains: 'Cortinas',
  },
  pending: 'Enviando…',
  state: {
    on: 'Encendido',
    off: 'Apagado',
    open: 'Abierta',
    partlyOpen: 'Abierta al %{percentage}',
    closed: 'Cerrada',
    unknown: 'Estado desconocido',
  },
  brightness: 'Brillo: %{name}',
  position: 'Posición: %{name}',
  curtain: {
    open: 'Abrir',
    stop: 'Parar',
    close: 'Cerrar',
  },
  aircon: {
    temperature: 'temperatura',
    currentTemperature: 'La habitación está a %{temperature}',
    mode: 'Modo',
    modes: {
      cool: 'Frío',
      heat: 'Calor',
      fan: 'Aire',
      auto: 'Auto',
    },
    fanSpeed: 'Velocidad del ventilador',
    fanSpeeds: {
      low: 'Baja',
      med: 'Media',
      high: 'Alta',
      auto: 'Auto',
    },
  },
};
