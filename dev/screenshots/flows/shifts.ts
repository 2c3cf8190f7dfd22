import { closeSheet, fillField, pressButton, selectOption, waitForText } from '../steps.ts';

export const SHIFT_FLOWS = [
  {
    login: 'employee',
    path: '/history',
    scenes: {
      history: [],
      'shift-own': [pressButton(/Not confirmed$/)],
      'correction-form': [pressButton('Ask for a correction')],
      'history-dates': [pressButton('Back'), pressButton('Back'), pressButton('All dates')],
      'history-no-matches': [pressButton('Today')],
      'corrections-own': [pressButton('Requests')],
      'correction-rejected': [pressButton(/Rejected$/)],
      'missed-shift-invalid': [
        pressButton('Back'),
        pressButton('Add a missed shift'),
        pressButton('Send request'),
      ],
    },
  },
  {
    login: 'tom@example.com',
    path: '/corrections',
    scenes: { 'correction-withdraw': [pressButton(/Pending$/), pressButton('Withdraw request')] },
  },
  {
    login: 'manager',
    scenes: {
      today: [],
      'today-stores': [pressButton(/^High Street/)],
      'shift-unconfirmed': [closeSheet(), pressButton(/^Sam/)],
    },
  },
  {
    login: 'owner',
    path: '/shifts',
    scenes: {
      shifts: [],
      'shifts-status': [pressButton('Any status')],
      'shifts-no-matches': [selectOption('Taken out')],
      'shifts-members': [pressButton('Everyone')],
      'shifts-members-no-matches': [
        fillField('Search by name or email', 'zzz'),
        waitForText('Nobody found'),
      ],
      'shift-new': [closeSheet(), pressButton('Add a shift')],
      'shift-new-invalid': [pressButton('Save shift')],
    },
  },
  {
    login: 'owner',
    scenes: {
      'shift-stale': [pressButton(/is still clocked in/)],
      'shift-clock-out': [pressButton(/^Clock Joe/)],
      'shift-void': [closeSheet(), pressButton('Void this shift')],
      'shift-edit': [closeSheet(), pressButton('Edit shift')],
      'shift-edit-discard': [pressButton('Wrong store'), pressButton('Back')],
    },
  },
  {
    login: 'owner',
    path: '/corrections',
    scenes: {
      corrections: [],
      correction: [pressButton(/^Tom/)],
      'correction-approve': [pressButton('Approve')],
      'correction-reject': [pressButton('Cancel'), pressButton('Reject')],
    },
  },
];
