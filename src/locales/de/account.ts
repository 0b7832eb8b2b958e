import type { account as english } from '../en/account';

export const account: typeof english = {
  signedInAs: 'Angemeldet als',
  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutDescription: 'Du kannst dich jederzeit mit einem neuen Code wieder anmelden.',
};
