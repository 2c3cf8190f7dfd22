import { closeSheet, fillField, pressButton, scrollDown, waitForText } from '../steps.ts';

const SEARCH_LABEL = 'Search by name or email';

export const TEAM_FLOWS = [
  {
    login: 'owner',
    path: '/stores',
    scenes: {
      stores: [],
      'store-new-invalid': [pressButton('Add a store'), pressButton('Add store')],
      'store-timezone': [pressButton(/^Time zone/)],
      store: [closeSheet(), pressButton('Back'), pressButton(/^High Street/)],
      'store-scrolled': [scrollDown()],
      'store-archive': [pressButton(/^Archive store/)],
      'store-edit': [pressButton('Cancel'), pressButton('Edit store')],
    },
  },
  {
    login: 'owner',
    path: '/team',
    scenes: {
      team: [],
      'team-no-matches': [fillField(SEARCH_LABEL, 'zzz'), waitForText('Nobody found')],
      member: [fillField(SEARCH_LABEL, 'linh'), waitForText('1 person'), pressButton(/^Linh/)],
      'member-scrolled': [scrollDown()],
      'member-rate': [pressButton('Change rate')],
      'member-deactivate': [closeSheet(), pressButton(/^Deactivate Linh/)],
      'member-edit': [closeSheet(), pressButton('Edit details')],
    },
  },
  {
    login: 'owner',
    path: '/team',
    scenes: {
      'member-invited': [pressButton('Invited'), waitForText('1 person'), pressButton(/^Ben/)],
      'member-email': [pressButton(/^Correct the address/)],
      'member-deactivated': [
        closeSheet(),
        pressButton('Back'),
        pressButton('Deactivated'),
        pressButton(/^Callum/),
      ],
      invite: [pressButton('Back'), pressButton('Invite someone')],
      'invite-invalid': [pressButton('Send invitation')],
      'invite-stores': [pressButton(/^Stores:/)],
    },
  },
];
