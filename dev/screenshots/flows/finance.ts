import {
  closeSheet,
  failRequests,
  openTab,
  pressButton,
  scrollDown,
  selectOption,
  waitForText,
} from '../steps.ts';

export const FINANCE_FLOWS = [
  {
    login: 'owner',
    scenes: {
      home: [],
      attendance: [pressButton(/^In now/)],
      manage: [pressButton('Back'), openTab('Manage')],
    },
  },
  {
    login: 'owner',
    path: '/finance',
    scenes: {
      finance: [],
      'finance-day': [selectOption('Day')],
      'finance-last-week': [selectOption('Week'), pressButton('Previous period')],
      'finance-formulas': [pressButton(/^Profit:/)],
      'finance-month': [closeSheet(), selectOption('Month'), pressButton('Previous period')],
      'finance-custom': [selectOption('Custom')],
      'finance-scrolled': [closeSheet(), scrollDown()],
    },
  },
  { login: 'owner', path: '/finance/wages', scenes: { wages: [] } },
  {
    login: 'owner',
    path: '/finance/entries',
    scenes: {
      entries: [],
      'entry-edit': [pressButton(/^Takings/)],
      'entry-delete': [pressButton('Delete entry')],
      'entry-kinds': [pressButton('Cancel'), pressButton('Back'), pressButton('Add an entry')],
      'entry-new-invalid': [pressButton(/^Expense Stock/), pressButton('Save expense')],
      'daily-sales': [pressButton('Back'), pressButton('Add an entry'), pressButton(/^A day's/)],
    },
  },
  {
    login: 'owner',
    path: '/reports',
    scenes: {
      reports: [],
      'reports-unconfirmed': [pressButton(/^To confirm/)],
      'reports-deliveries': [selectOption('Deliveries')],
      'reports-export': [pressButton('Export CSV'), waitForText(/rows ready/)],
      'reports-export-error': [
        pressButton('Done'),
        failRequests(),
        pressButton('Export CSV'),
        waitForText('Retry'),
      ],
    },
  },
  {
    login: 'owner',
    path: '/payroll',
    scenes: {
      payroll: [],
      'payroll-member': [pressButton(/^Ana.*£/)],
      'payroll-close': [closeSheet(), pressButton('Close pay period')],
      'payroll-in-progress': [pressButton('Cancel'), pressButton('Next period')],
      'pay-periods': [pressButton('Pay periods')],
      'pay-period': [pressButton(/Closed$/)],
      'pay-period-reopen': [pressButton('Reopen')],
    },
  },
];
