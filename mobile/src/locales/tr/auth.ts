import type { Translations } from '../types';

export const auth: Translations['auth'] = {
  tagline: 'Telefonunuz oda anahtarınız',
  title: 'Giriş yapın',
  instructions: 'Rezervasyonunuzdaki adresi kullanın. Size bir kod göndereceğiz.',
  email: 'E-posta',
  sendCode: 'Kod gönder',
  sessionExpired: 'Bu telefondaki oturumunuz kapatıldı. Devam etmek için yeniden giriş yapın.',
  codeTitle: 'E-postanızı kontrol edin',
  codeSentTo: '%{length} haneli kodu şu adrese gönderdik:',
  code: '%{length} haneli kod',
  verifying: 'Giriş yapılıyor',
  resend: 'Yeni kod gönder',
  resendIn: 'Yeni kod için kalan süre: %{time}',
  resent: 'Yeni bir kod gönderdik',
};
