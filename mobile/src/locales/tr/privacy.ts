import type { Translations } from '../types';

export const privacy: Translations['privacy'] = {
  title: 'Gizlilik',
  introduction: 'Stayfob sizinle ilgili neleri, ne kadar süreyle saklar ve bunları kimler görür?',
  account: {
    title: 'Hesabınız',
    description:
      'E-posta adresiniz, diliniz, hesabın açıldığı tarih ve eklediyseniz adınız. Personel için ayrıca çalıştığı otel.',
    note: 'Adınız ve e-posta adresiniz, siz hesabı silene kadar saklanır. Personel, otelle bağlantısı kaldırıldıktan sonra hesabını silebilir.',
  },
  stays: {
    title: 'Konaklamalarınız',
    description:
      'Her rezervasyonun e-posta adresi, soyadı, kodu, tarihleri, odası ve misafir sayısı, kullanabileceğiniz alanlar ile giriş ve çıkış saatleriniz.',
    note: 'Bunlar otelin kayıtlarıdır. Hesabınızı silseniz de Stayfob bunları silmez. Bu konuda otele başvurun.',
  },
  access: {
    title: 'Kapılar ve kontroller',
    description:
      'Kapı açtığınızda, asansörde kat seçtiğinizde ya da ışığı, klimayı veya perdeyi ayarladığınızda hesabınız, saat ve sonuç kaydedilir. Reddedilen erişimler de kaydedilir.',
    note: '%{accessLogDays} gün sonra silinir.',
  },
  visibility: {
    title: 'Kimler görür',
    description:
      'Otel personeli, o oteldeki konaklamalarınızı, kapı ve kontrol kullanımınızı adınız ve e-posta adresinizle birlikte görür. Hesabınızda oturum açan herkes güncel konaklamanızı ve erişim geçmişini görür. Veritabanı, Stayfob’u otel adına işleten kuruluştadır; e-postalarınızı onun e-posta sağlayıcısı iletir.',
    note: 'Diğer misafirler ve diğer oteller bunların hiçbirini görmez.',
  },
  signIn: {
    title: 'Oturum açma',
    description:
      'Oturum açma kodu okunamaz biçimde saklanır ve %{codeMinutes} dakika geçerlidir. Tahmin edilmesini önlemek için her kod isteği ile her yanlış kod veya soyadı, %{attemptHours} saat boyunca e-posta adresiniz için sayılır.',
    note: 'Oturum en fazla %{guestSessionDays} gün, personel için %{staffSessionDays} gün açık kalır.',
  },
  phone: {
    title: 'Bu telefonda',
    description:
      'Oturumunuz, profiliniz ve güncel konaklamanızın özeti. Kamera yalnızca rezervasyonun QR kodunu okur; hiçbir görüntü kaydedilmez veya gönderilmez. Uygulama konumunuzu okumaz.',
    note: 'Oturumu kapattığınızda silinir.',
  },
  crashReports: {
    title: 'Hata raporları',
    description:
      'Uygulama hata verirse Sentry hizmetine bir rapor gönderebilir: hata, telefonun ve uygulamanın teknik bilgileri, hesabınızın kimliği ve rolü. E-posta adresleri ve kodlar rapora eklenmez.',
    note: 'Saklama süresi, işletmecinin Sentry planına bağlıdır.',
  },
};
