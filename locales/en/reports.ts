export const reports = {
  report: 'Report',
  names: { attendance: 'Attendance', deliveries: 'Deliveries', payroll: 'Payroll' },
  toConfirm: 'To confirm',
  deliveryTotal: 'Total',
  confirmedBy: 'Confirmed by %{name}',
  showAll: 'Show all',
  showRange: { thisMonth: 'Show this month', lastMonth: 'Show last month' },
  empty: {
    attendance: {
      title: 'No shifts on these dates',
      message: 'Shifts appear here as people clock in.',
    },
    deliveries: {
      title: 'No deliveries on these dates',
      message: "Deliveries appear here once they're submitted.",
    },
    payroll: { title: 'No hours to pay', message: 'Nobody finished a shift on these dates.' },
  },
  allConfirmedTitle: 'Nothing to confirm',
  allConfirmedMessage: 'Every finished shift on these dates is confirmed.',
  noStatusMatchTitle: 'None with this status',
  noStatusMatchMessage: 'The deliveries on these dates all have another status.',
  export: {
    title: 'Export CSV',
    downloading: 'Downloading…',
    ready: { one: '1 row ready', other: '%{rowCount} rows ready' },
    kilobytes: '%{size} KB',
    megabytes: '%{size} MB',
    share: 'Share file',
    interrupted:
      "The download didn't finish, so no file was made. Check your connection and try again.",
    shareFailed: "Couldn't share the file. Check that your phone has free space and try again.",
  },
};
