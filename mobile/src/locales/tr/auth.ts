import type { Translations } from '../types';

export const auth: Translations['auth'] = {
  tagline: 'Telefonunuz oda anahtarınız',
  title: 'Oturum açın',
  instructions: 'Rezervasyonunuzdaki adresi kullanın. Size bir kod göndereceğiz.',
  email: 'E-posta',
  sendCode: 'Kod gönder',
  sessionExpired: 'Bu telefondaki oturumunuz kapatıldı. Devam etmek için yeniden oturum açın.',
  codeTitle: 'E-postanızı kontrol edin',
  codeSentTo: '%{length} haneli kodu şu adrese gönderdik:',
  code: '%{length} haneli kod',
  verifying: 'Oturum açılıyor',
  resend: 'Yeni kod gönder',
  resendIn: 'Yeni kod için kalan süre: %{time}',
  resent: 'Yeni bir kod gönderdik',
};
