export const payroll = {
  title: 'Payroll',
  grossPay: 'Gross pay',
  hours: 'Hours',
  decimalHours: 'Decimal hours',
  minutes: 'Minutes',
  people: 'People',
  byPerson: 'By person',
  byStore: 'By store',
  timeAtRate: '%{duration} at %{rate}/h',
  seeShifts: 'See shifts',
  exportPayroll: 'Export payroll',
  status: {
    inProgress: 'In progress',
    unresolved: 'Needs fixing',
    ready: 'Ready to close',
    partlyClosed: 'Partly closed',
    closed: 'Closed',
  },
  notices: {
    inProgress: "These dates aren't over yet. You can close them after %{date}.",
    unresolved: {
      one: 'Fix 1 item before you close these dates.',
      other: 'Fix %{count} items before you close these dates.',
    },
    partlyClosed: 'Part of this range is in the closed pay period %{dates}.',
    closed: 'These wages are locked. To change them, reopen the pay period.',
  },
  checklist: {
    title: 'Check before you pay',
    openShift: 'Still clocked in',
    attentionShift: 'Unusually long shift',
    pendingRequest: 'Correction request',
    zeroRate: 'No pay rate',
    zeroRateDetail: '%{duration} unpaid, from %{date}',
  },
  close: {
    action: 'Close pay period',
    title: 'Close %{dates}?',
    message:
      "This locks gross pay at %{amount}. Shifts and rates on these dates can't be changed unless you reopen the period.",
    zeroRateMessage:
      'Some hours have no pay rate and will stay unpaid. This locks gross pay at %{amount} until you reopen the period.',
    submit: 'Close and lock',
    done: 'Pay period closed',
  },
  periods: {
    title: 'Pay Periods',
    open: 'Pay periods',
    status: { closed: 'Closed', reopened: 'Reopened' },
    explanation: "Wages in a closed period can't change. Every closing and reopening is kept here.",
    closedBy: 'Closed by %{name}',
    reopenedBy: 'Reopened by %{name}',
    viewPayroll: 'View payroll',
    reviewPayroll: 'Review payroll',
    reviewNext: 'Review %{dates}',
    emptyTitle: 'No pay periods yet',
    emptyMessage:
      "On payday, review the payroll and close its dates, so that what you paid can't change.",
  },
  reopen: {
    action: 'Reopen',
    warning:
      'Shifts and rates on these dates can be changed again, so wages may no longer match what you paid.',
    submit: 'Reopen pay period',
    done: 'Pay period reopened',
  },
};
