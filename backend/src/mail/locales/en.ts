export const en = {
  languageTag: 'en-GB',
  signIn: {
    subject: 'Your Stayfob sign-in code',
    formatInstruction: (minutes: number) =>
      `Enter this code in the app. It works once and expires in ${minutes} minutes.`,
    warning:
      'Anyone with this code can use your room key. The hotel will never ask for it. If you did not request it, ignore this e-mail.',
  },
  booking: {
    formatSubject: (hotel: string) => `Your booking at ${hotel}`,
    instruction:
      'To check in, sign in to the Stayfob app with this e-mail address. Then type or scan this booking code and enter your surname.',
    qrCodeLabel: 'Your booking code as a QR code',
    formatArrival: (time: string) => `Check-in opens: ${time}`,
    formatDeparture: (time: string) => `Check out by: ${time}`,
  },
  checkOut: {
    formatSubject: (hotel: string) => `You have been checked out of ${hotel}`,
    formatNotice: (time: string) =>
      `Your stay ended on ${time}, so we have checked you out. Your phone no longer opens the hotel's doors or lifts.`,
    help: 'If you left something in the room or want to stay longer, please contact the hotel. Thank you for staying with us.',
  },
};

export type MailTexts = typeof en;
