export const dates = {
  duration: '%{hours}h %{minutes}m',
  dateRange: 'Dates',
  chooseDates: 'Choose dates',
  allDates: 'All dates',
  customRange: 'Custom range',
  firstDay: 'First day',
  lastDay: 'Last day',
  applyRange: 'Show these dates',
  presets: {
    today: 'Today',
    yesterday: 'Yesterday',
    thisWeek: 'This week',
    lastWeek: 'Last week',
    thisMonth: 'This month',
    lastMonth: 'Last month',
  },
};
