export const profile = {
  account: 'Account',
  name: 'Name',
  addName: 'Add your name',
  nameTitle: 'Your name',
  language: 'Language',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage: 'This phone opens no doors until you sign in again with a code from your e-mail.',
  otherPhones: {
    action: 'Sign out other phones',
    hint: 'For a lost or shared phone',
    title: 'Sign out all other phones?',
    message: 'They stop opening doors at once. This phone stays signed in.',
    done: 'Your other phones are signed out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your name and e-mail address are erased from your account, and every phone is signed out. This cannot be undone.',
    retained:
      'The hotel keeps your bookings, with their surname and e-mail address. Entries in its access log remain until they are %{days} days old.',
    done: 'Your account is deleted',
    checkedInTitle: 'Check out first',
    checkedInMessage:
      'Your account holds the key to room %{room}. You can delete it as soon as you have checked out.',
  },
};
