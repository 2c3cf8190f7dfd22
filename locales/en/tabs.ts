export const tabs = {
  today: 'Today',
  station: 'Station',
  me: 'Me',
  manage: 'Manage',
};
