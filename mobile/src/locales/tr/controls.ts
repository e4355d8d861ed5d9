import type { Translations } from '../types';

export const controls: Translations['controls'] = {
  sections: {
    lights: 'Işıklar',
    climate: 'İklimlendirme',
    curtains: 'Perdeler',
  },
  pending: 'Gönderiliyor…',
  state: {
    on: 'Açık',
    off: 'Kapalı',
    open: 'Tamamen açık',
    partlyOpen: '%{percentage} açık',
    closed: 'Kapalı',
    unknown: 'Durum bilinmiyor',
  },
  brightness: 'Parlaklık: %{name}',
  position: 'Konum: %{name}',
  curtain: {
    open: 'Aç',
    stop: 'Durdur',
    close: 'Kapat',
  },
  aircon: {
    temperature: 'Sıcaklık',
    currentTemperature: 'Oda sıcaklığı %{temperature}',
    mode: 'Mod',
    modes: {
      cool: 'Soğut',
      heat: 'Isıt',
      fan: 'Fan',
      auto: 'Oto',
    },
    fanSpeed: 'Fan hızı',
    fanSpeeds: {
      low: 'Düşük',
      med: 'Orta',
      high: 'Yüksek',
      auto: 'Oto',
    },
  },
};
