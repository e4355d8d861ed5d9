export const profile = {
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage: 'This phone opens no doors until you sign in again with a code from your e-mail.',
};
