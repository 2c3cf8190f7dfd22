export const manage = {
  sections: {
    business: 'Business',
    hours: 'Hours and pay',
    clock: 'Clocking in',
  },
  stores: { title: 'Stores', hint: 'Addresses, labels and kiosks' },
  team: { title: 'Team', hint: 'Invitations, roles and pay rates' },
  shifts: { title: 'Shifts', hint: 'Add, correct or end a shift' },
  corrections: { title: 'Correction Requests', hint: 'Times that staff asked you to fix' },
  payroll: { title: 'Payroll', hint: 'Gross pay and pay periods' },
  station: { title: 'Clock Station', hint: 'Show the live code for a store' },
  myClock: { title: 'My Clock', hint: 'Your own hours and history' },
};
