import { failRequests, openPath, openTab, pressButton, stallRequests } from '../steps.ts';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The screens that get a loading scene and an error scene. */
const PATH_BY_SCREEN = {
  home: '/home',
  attendance: '/attendance',
  deliveries: '/deliveries',
  delivery: `/deliveries/${UNKNOWN_ID}`,
  reports: '/reports',
  finance: '/finance',
  payroll: '/payroll',
  history: '/history',
  shift: `/shifts/${UNKNOWN_ID}`,
  team: '/team',
  member: `/team/${UNKNOWN_ID}`,
  'my-clock': '/my-clock',
};

export const STATE_FLOWS = [
  {
    login: 'ownerWithoutStores',
    scenes: {
      'home-setup': [],
      'finance-no-stores': [openTab('Finance')],
      'reports-no-stores': [openTab('Reports')],
      'stores-empty': [openTab('Manage'), pressButton(/^Stores/)],
    },
  },
  {
    login: 'newOwner',
    scenes: {
      'deliveries-empty': [openTab('Deliveries')],
      'reports-empty': [openTab('Reports')],
      'finance-empty': [openTab('Finance')],
      'shifts-empty': [openTab('Manage'), pressButton(/^Shifts/)],
      'corrections-empty': [pressButton('Back'), pressButton(/^Correction Requests/)],
      'payroll-empty': [pressButton('Back'), pressButton(/^Payroll/)],
      'pay-periods-empty': [pressButton('Pay periods')],
    },
  },
  {
    login: 'newManager',
    scenes: { 'today-empty': [], 'deliveries-manager-empty': [openTab('Deliveries')] },
  },
  {
    login: 'newEmployee',
    scenes: {
      'history-empty': [pressButton(/^History/)],
      'my-deliveries-empty': [pressButton('Back'), pressButton(/^My Deliveries/)],
    },
  },
  { login: 'owner', path: PATH_BY_SCREEN.shift, scenes: { 'shift-missing': [] } },
  ...Object.entries({ loading: stallRequests(), error: failRequests() }).map(([state, step]) => ({
    login: 'owner',
    scenes: Object.fromEntries(
      Object.entries(PATH_BY_SCREEN).map(([screen, path]) => [
        `${screen}-${state}`,
        [step, openPath(path)],
      ]),
    ),
  })),
];
