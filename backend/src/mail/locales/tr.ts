import type { MailTexts } from './en';

export const tr: MailTexts = {
  languageTag: 'tr',
  signIn: {
    subject: 'Stayfob oturum açma kodunuz',
    formatInstruction: (minutes) =>
      `Bu kodu uygulamaya girin. Kod tek kullanımlıktır ve ${minutes} dakika geçerlidir.`,
    warning:
      'Bu kodu bilen herkes oda anahtarınızı kullanabilir. Otel bu kodu sizden asla istemez. Kodu siz istemediyseniz bu e-postayı dikkate almayın.',
  },
  booking: {
    formatSubject: (hotel) => `${hotel} rezervasyonunuz`,
    instruction:
      'Otele giriş yapmak için Stayfob uygulamasında bu e-posta adresiyle oturum açın. Ardından bu rezervasyon kodunu yazın veya tarayın ve soyadınızı girin.',
    qrCodeLabel: 'QR kodu olarak rezervasyon kodunuz',
    formatArrival: (time) => `En erken giriş: ${time}`,
    formatDeparture: (time) => `En geç çıkış: ${time}`,
  },
  checkOut: {
    formatSubject: (hotel) => `${hotel} çıkış işleminiz yapıldı`,
    formatNotice: (time) =>
      `Konaklamanız ${time} itibarıyla sona erdiği için çıkış işleminizi yaptık. Telefonunuz artık otelin kapılarını ve asansörlerini açmıyor.`,
    help: 'Odada bir eşyanızı unuttuysanız veya daha uzun kalmak istiyorsanız lütfen otelle iletişime geçin. Bizi tercih ettiğiniz için teşekkür ederiz.',
  },
};
