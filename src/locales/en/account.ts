export const account = {
  signedInAs: 'Signed in as',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutDescription: 'You can sign in again at any time with a new code.',
};
