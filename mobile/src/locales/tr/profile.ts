import type { Translations } from '../types';

export const profile: Translations['profile'] = {
  account: 'Hesap',
  name: 'Ad',
  addName: 'Adınızı ekleyin',
  nameTitle: 'Adınız',
  language: 'Dil',
  signOut: 'Oturumu kapat',
  signOutTitle: 'Bu telefonda oturum kapatılsın mı?',
  signOutMessage:
    'E-postanıza gelen kodla yeniden oturum açana kadar bu telefon hiçbir kapıyı açmaz.',
  otherPhones: {
    action: 'Diğer telefonlarda oturumu kapat',
    hint: 'Kayıp veya paylaşılan telefonlar için',
    title: 'Diğer tüm telefonlarda oturum kapatılsın mı?',
    message: 'Bu telefonlar artık kapıları açamaz. Kullandığınız telefonda oturum açık kalır.',
    done: 'Diğer telefonlarınızda oturum kapatıldı',
  },
  deletion: {
    action: 'Hesabı sil',
    title: 'Hesabınız silinsin mi?',
    message:
      'Adınız ve e-posta adresiniz hesabınızdan silinir, tüm telefonlarda oturum kapatılır. Bu işlem geri alınamaz.',
    retained:
      'Otel, rezervasyonlarınızı soyadı ve e-posta adresiyle birlikte saklar. Erişim kayıtları %{days} gün saklanır.',
    done: 'Hesabınız silindi',
    checkedInTitle: 'Önce otelden çıkış yapın',
    checkedInMessage:
      '%{room} numaralı odanın anahtarı hesabınızda. Otelden çıkış yapar yapmaz hesabınızı silebilirsiniz.',
  },
};
