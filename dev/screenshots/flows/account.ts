import { closeSheet, fillField, openResetLink, pressButton, waitForText } from '../steps.ts';

export const ACCOUNT_FLOWS = [
  {
    scenes: {
      'sign-in': [],
      'sign-in-invalid': [pressButton('Sign in')],
      'sign-in-refused': [
        fillField('Email', 'nobody@example.com'),
        fillField('Password', 'wrong-password'),
        pressButton('Sign in'),
        waitForText(/don't match/),
      ],
      'forgot-password': [pressButton('Forgot password')],
      'forgot-password-sent': [pressButton('Send link'), waitForText('Check your email')],
      'set-password': [openResetLink('hannah@example.com')],
    },
  },
  { path: '/set-password?token=expired', scenes: { 'set-password-expired': [] } },
  { path: '/missing', scenes: { 'not-found': [] } },
  {
    login: 'owner',
    path: '/settings',
    scenes: {
      settings: [],
      'settings-business-name': [pressButton(/^Business name/)],
      'settings-week-start': [closeSheet(), pressButton(/^First day/)],
      'settings-sign-out': [closeSheet(), pressButton('Sign out')],
      'settings-password-invalid': [
        pressButton('Cancel'),
        pressButton(/^Change password/),
        pressButton('Save password'),
      ],
    },
  },
  {
    login: 'ana@example.com',
    path: '/settings',
    scenes: { 'settings-switch-business': [pressButton(/^Switch business/)] },
  },
];
