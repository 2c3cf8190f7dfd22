export const account = {
  heading: 'Account',
  changePassword: 'Change password',
  changePasswordHint: 'Also signs out your other devices',
  changePasswordTitle: 'Change Password',
  passwordRules:
    "Use at least 8 characters. You'll stay signed in here, and be signed out on your other devices.",
  savePassword: 'Save password',
  passwordChanged: 'Your password has been changed',
  switchBusiness: 'Switch business',
  businessCount: { one: 'You belong to 1 business', other: 'You belong to %{count} businesses' },
  switching: 'Opening…',
  switched: "You're now in %{organisationName}",
};
