export const manage = {
  sections: { clock: 'Clocking in', account: 'Account' },
  station: { title: 'Clock Station', hint: 'Show the live code for a store' },
  myClock: { title: 'My Clock', hint: 'Your own hours and history' },
  settings: { title: 'Settings', hint: 'Appearance and sign-in' },
};
