import type { Translations } from '../types';

export const stay: Translations['stay'] = {
  guestCount: {
    one: '%{count} misafir',
    other: '%{count} misafir',
  },
  nightCount: {
    one: '%{count} gece',
    other: '%{count} gece',
  },
  checkedIn: 'Giriş yapıldı',
  accessEnded:
    'Erişiminiz %{time} itibarıyla sona erdi. Ek süre için otele başvurun. Çıkışınız %{checkOutTime} itibarıyla otomatik olarak yapılacak.',
  booking: {
    instructions: 'Otele giriş için rezervasyon e-postanızdaki kodu ve soyadınızı girin.',
    code: 'Rezervasyon kodu',
    surname: 'Soyadı',
    paste: 'Kodu yapıştır',
    pasteFailed: 'Yapıştırılacak rezervasyon kodu yok. E-postanızdan kopyalayın veya elle yazın.',
    find: 'Rezervasyonumu bul',
    signedInAs: '%{email} adresiyle oturum açtınız.',
    lockedOut:
      'Çok fazla deneme yapıldı. %{duration} sonra yeniden deneyin veya otelden rezervasyonunuzu kontrol etmesini isteyin.',
  },
  scan: {
    title: 'QR kodunu tara',
    instructions: 'Kamerayı rezervasyon e-postanızdaki QR koduna doğrultun.',
    unrelatedCode:
      'Bu QR kodu bir rezervasyon kodu değil. Rezervasyon e-postanızdaki kodu tarayın.',
    typeInstead: 'Kodu elle yaz',
    refusedTitle: 'Kamera erişimi kapalı',
    refusedMessage:
      'Stayfob kamerayı yalnızca rezervasyon kodunuzu okumak için kullanır. Erişime izin verin veya kodu elle yazın.',
    allow: 'Kameraya izin ver',
    openSettings: 'Ayarları aç',
    unavailable: 'Kamera başlatılamadı',
  },
  checkIn: {
    title: 'Otele giriş',
    from: 'En erken giriş',
    guests: 'Misafir sayısı',
    terms: 'Otel koşulları',
    defaultTerms: 'Rezervasyonunuzun koşulları geçerlidir.',
    readTerms: 'Tümünü oku',
    acceptTerms: 'Koşulları kabul ediyorum',
    action: 'Otele giriş yap',
    otherPhones:
      'Otele giriş yaptığınızda diğer telefonlarınızdaki oturumlar kapanır. Anahtarı paylaşmak için ardından yeniden oturum açın.',
    needHelp: 'Yardım mı gerekiyor?',
  },
  checkOut: {
    title: 'Otelden çıkış',
    action: 'Otelden çıkış yap',
    deadline: 'En geç çıkış',
    submit: 'Şimdi çıkış yap',
    consequence:
      'Çıkış yaptığınızda kapı ve asansör erişimi tüm telefonlarda hemen sona erer. Önce eşyalarınızı yanınıza alın.',
    confirmTitle: '%{room} numaralı odadan çıkış yapılsın mı?',
    confirmMessage: 'Kapıyı bir daha açamayacaksınız. Bu işlem geri alınamaz.',
    done: '%{room} numaralı odadan çıkışınız yapıldı.',
  },
};
