import type { Translations } from '../types';

export const validation: Translations['validation'] = {
  summary: 'İşaretli alanları kontrol edin.',
  required: 'Bu alan zorunludur',
  unchecked: 'Devam etmek için bu kutuyu işaretleyin',
  invalid: 'Bu bilgiyi kontrol edin',
  email: 'ad@example.com gibi bir e-posta adresi girin',
  date: 'Geçerli bir tarih seçin',
  minLength: 'En az %{min} karakter girin',
  maxLength: 'En fazla %{max} karakter girin',
  minValue: 'En az %{min} girin',
  maxValue: 'En fazla %{max} girin',
  minItems: 'En az %{min} tane ekleyin',
  maxItems: 'En fazla %{max} kayıt eklenebilir',
  rules: {
    control_characters: 'Satır sonlarını ve gizli karakterleri kaldırın',
    sign_in_code: '%{signInCodeLength} hanenin tamamını girin',
    booking_code: 'Rezervasyon kodu %{bookingCodeLength} harf veya rakamdan oluşur',
    surname: 'Soyadını rezervasyondaki gibi girin',
    time: '09:30 gibi bir saat girin',
    timezone: 'Europe/Istanbul gibi bir saat dilimi kullanın',
    phone: 'Yalnızca rakam, boşluk ve + ( ) - kullanın',
    year_range: '%{minYear} ile %{maxYear} arasında bir yıl seçin',
    date_order: 'Çıkış tarihi giriş tarihinden sonra olmalıdır',
    empty_interval: 'Açılış ve kapanış saatleri farklı olmalıdır',
    step: 'Bir tam sayı girin',
  },
};
