import type { Translations } from '../types';

export const errors: Translations['errors'] = {
  loadTitle: 'Yüklenemedi',
  crash: {
    title: 'Bir sorun oluştu',
    message:
      'Devam etmek için Stayfob’u yeniden başlatın. Sorun sürerse resepsiyon yardımcı olabilir.',
    restart: 'Yeniden başlat',
  },
  reasons: {
    network: 'Bağlantı yok. Wi-Fi veya mobil verinizi kontrol edip yeniden deneyin.',
    invalid_request: 'Bazı bilgiler kabul edilmedi. Kontrol edip yeniden deneyin.',
    unauthenticated: 'Oturumunuz kapatıldı. Yeniden oturum açın.',
    invalid_code:
      'Kod yanlış veya süresi dolmuş. En son gelen kodu kullanın ya da yeni kod isteyin.',
    no_stay: 'Burada aktif konaklamanız yok. Konaklama sekmesinden otele giriş yapın.',
    expired: 'Bu konaklama sona erdi. Uzatmak için otelle iletişime geçin.',
    not_granted: 'Anahtarınız burayı kapsamıyor. Otelden eklemesini isteyin.',
    outside_hours: 'Şu anda kapalı. Açık olduğu saatlerde yeniden gelin.',
    forbidden: 'Hesabınızla bu işlem yapılamaz. Başka bir hesapla oturum açın.',
    not_found: 'Bu kayıt artık yok. Geri dönüp listeyi yenileyin.',
    booking_not_found:
      'Rezervasyon bulunamadı. Kodu ve soyadını kontrol edin. Başka bir e-posta adresine kayıtlı olabilir.',
    device_offline: 'Bu cihaz çevrimdışı. Daha sonra deneyin veya resepsiyona başvurun.',
    deadline_exceeded: 'Bağlantı çok yavaş olduğu için komut gönderilmedi. Yeniden deneyin.',
    checkin_not_open: 'Otele giriş işlemleri henüz başlamadı. Giriş saatinde yeniden deneyin.',
    room_not_ready:
      'Odanız henüz hazır değil. Birazdan yeniden deneyin veya otelle iletişime geçin.',
    already_checked_in: 'Devam eden bir konaklamanız var. Önce otelden çıkış yapın.',
    invalid_status: 'Bu konaklama için bu işlem artık yapılamaz. Resepsiyon yardımcı olabilir.',
    in_use: 'Konaklama sırasında bu işlem yapılamaz. Çıkıştan sonra yeniden deneyin.',
    duplicate: 'Bu kayıt zaten var. Değiştirip yeniden deneyin.',
    payload_too_large: 'İçerik çok uzun. Kısaltıp yeniden deneyin.',
    rate_limited: 'Çok fazla deneme yapıldı. Biraz bekleyip yeniden deneyin.',
    internal_error: 'Bizden kaynaklanan bir sorun oluştu. Yeniden deneyin.',
    unavailable: 'Stayfob şu anda kullanılamıyor. Birazdan yeniden deneyin.',
  },
  retryAfter: 'Çok fazla deneme yapıldı. %{duration} sonra yeniden deneyin.',
  checkInOpens: 'Otele giriş işlemleri şu tarihte başlar: %{time}.',
  roomStatus: {
    occupied: '%{room} numaralı odada misafir var. Önce çıkışını yapın.',
    needs_cleaning:
      '%{room} numaralı oda temizlenmeli. Temiz olarak işaretleyin veya başka oda seçin.',
    out_of_service: '%{room} numaralı oda hizmet dışı. Başka oda seçin.',
    vacant_clean: '%{room} numaralı odanın durumu az önce değişti. Yeniden deneyin.',
  },
  roomReserved:
    '%{room} numaralı oda rezerve (%{dates}). Önce o konaklamayı taşıyın veya iptal edin.',
  occupiedRequiresCheckIn: 'Oda, misafir giriş yaptığında dolu olur. Başka bir durum seçin.',
  roomTypeHasRooms: {
    one: 'Bu tipte %{count} oda var. Önce tipini değiştirin.',
    other: 'Bu tipte %{count} oda var. Önce tiplerini değiştirin.',
  },
  roomTypeHasStays: {
    one: 'Bu oda tipinde %{count} konaklama var. Önce değiştirin veya iptal edin.',
    other: 'Bu oda tipinde %{count} konaklama var. Önce bunları değiştirin veya iptal edin.',
  },
  areaDevice: 'Bu cihaz bir alanı açıyor. Alanlar sekmesinden değiştirin veya silin.',
  stayStatus: {
    booked: 'Bu konaklama henüz başlamadı. Girişten sonra yeniden deneyin.',
    checked_in:
      'Girişten sonra bu işlem yapılamaz. Konaklamayı bitirmek için çıkış işlemini yapın.',
    checked_out: 'Bu konaklamanın çıkışı yapılmış. Yeni konaklama için yeni rezervasyon gerekir.',
    cancelled: 'Bu konaklama iptal edilmiş. Yeni konaklama için yeni rezervasyon gerekir.',
  },
  duplicateValue: {
    number: 'Bu numara başka bir odaya ait. Farklı bir numara seçin.',
    gateway_address: 'Bu ağ geçidi adresi başka bir cihaza ait. Farklı bir adres seçin.',
  },
};
