export const privacy = {
  title: 'Privacy',
  introduction: 'What Stayfob stores about you, who sees it and for how long.',
  account: {
    title: 'Your account',
    description:
      'Your e-mail address, your language, when the account was created and, if you add it, your name. For staff, also the hotel.',
    note: 'Your name and e-mail address are kept until you delete the account. Staff can do so once they are removed from the hotel.',
  },
  stays: {
    title: 'Your stays',
    description:
      'Each booking’s e-mail address, surname, code, dates, room and number of guests, the areas you may use, and when you checked in and out.',
    note: 'These are the hotel’s records. Stayfob does not delete them, even with your account. Ask the hotel about them.',
  },
  access: {
    title: 'Doors and controls',
    description:
      'Each time you open a door, choose a lift floor or set a light, the air conditioning or a curtain: your account, the time and the result. Denied tries are recorded too.',
    note: 'Deleted after %{accessLogDays} days.',
  },
  visibility: {
    title: 'Who sees it',
    description:
      'The hotel’s staff see your stays there and your use of its doors and controls, with your name and e-mail address. Anyone signed in to your account sees your current stay and its access history. Whoever runs Stayfob for the hotel holds the database, and their mail provider delivers your e-mails.',
    note: 'Other guests and other hotels see none of it.',
  },
  signIn: {
    title: 'Signing in',
    description:
      'A sign-in code is stored in unreadable form and works for %{codeMinutes} minutes. To stop guessing, each request for a code and each wrong code or surname is counted against your e-mail address for %{attemptHours} hours.',
    note: 'A phone stays signed in for up to %{guestSessionDays} days, or %{staffSessionDays} for staff.',
  },
  phone: {
    title: 'On this phone',
    description:
      'Your sign-in, your profile and a summary of your current stay. The camera only reads a booking’s QR code: no picture is saved or sent. The app does not read your location.',
    note: 'Removed when you sign out.',
  },
  crashReports: {
    title: 'Crash reports',
    description:
      'If the app fails, it may send a report to the service Sentry: the error, technical details of the phone and app, and your account’s ID and role. E-mail addresses and codes are left out.',
    note: 'Kept for as long as the operator’s Sentry plan provides.',
  },
};
