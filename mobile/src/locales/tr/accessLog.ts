import type { Translations } from '../types';

export const accessLog: Translations['accessLog'] = {
  title: 'Erişim kaydı',
  history: {
    title: 'Erişim geçmişiniz',
    emptyTitle: 'Henüz kayıt yok',
    emptyMessage: 'Konaklama sırasında kullandığınız kapılar ve katlar burada görünür.',
    emptyAction: 'Anahtara git',
  },
  emptyTitle: 'Henüz erişim kaydı yok',
  emptyMessage: 'Her kilit açma, kat seçimi ve ret burada %{days} gün saklanır.',
  refresh: 'Yenile',
  noMatchesMessage: 'Son %{days} günde bu filtrelere uyan kayıt yok.',
  filters: {
    label: 'Filtreler',
    clear: 'Filtreleri temizle',
    room: 'Oda',
    area: 'Alan',
    guest: 'Misafir',
    result: 'Sonuç',
    granted: 'İzin verildi',
    denied: 'Reddedildi',
  },
  target: {
    room_door: 'Oda %{name}',
    room_device: 'Oda %{name} kontrolleri',
    lift_floor: '%{name}, kat %{floor}',
  },
  staffName: '%{name} (personel)',
  deletedAccount: 'Silinmiş hesap',
  pending: 'Yanıt bekleniyor',
  door: {
    acked: 'Açıldı',
    failed: 'Açılmadı',
    timeout: 'Kapı yanıt vermedi',
    lateSuccess: 'Zamanında yanıt gelmedi; kapı açıldığını %{delay} geç bildirdi',
    lateFailure: 'Zamanında yanıt gelmedi; kapı açılmadığını %{delay} geç bildirdi',
  },
  lift: {
    acked: 'Etkinleştirildi',
    failed: 'Etkinleştirilmedi',
    timeout: 'Asansör yanıt vermedi',
    lateSuccess: 'Zamanında yanıt gelmedi; asansör katın etkinleştiğini %{delay} geç bildirdi',
    lateFailure: 'Zamanında yanıt gelmedi; asansör katın etkinleşmediğini %{delay} geç bildirdi',
  },
  causes: {
    jammed: 'Açılmadı: kilit sıkışmış',
    low_battery: 'Açılmadı: pil zayıf',
    deadbolt_engaged: 'Açılmadı: içeriden sürgülü',
    unreachable: 'Açılmadı: kilide ulaşılamadı',
  },
  denial: {
    guest: {
      no_stay: 'Aktif konaklamanız yoktu',
      expired: 'Erişiminiz sona ermişti',
      not_granted: 'Anahtarınıza dahil değil',
      outside_hours: 'O saatte kapalıydı',
    },
    staff: {
      no_stay: 'Reddedildi: aktif konaklama yok',
      expired: 'Reddedildi: konaklama sona erdi',
      not_granted: 'Reddedildi: erişim izni yok',
      outside_hours: 'Reddedildi: çalışma saatleri dışında',
    },
  },
  details: {
    person: 'Kim',
    time: 'Ne zaman',
    deviceMessage: 'Cihazın mesajı',
    filterByPerson: 'Bu kişinin kayıtlarını göster',
  },
};
