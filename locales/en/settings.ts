export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: "You'll need your email and password to sign in again.",
  signOutWhileClockedIn: "You're still clocked in. Signing out doesn't clock you out.",
  privacy: 'Awning shows no ads and does no tracking.',
};
