export const tabs = {
  home: 'Home',
  today: 'Today',
  station: 'Station',
  deliveries: 'Deliveries',
  reports: 'Reports',
  finance: 'Finance',
  me: 'Me',
  manage: 'Manage',
};
