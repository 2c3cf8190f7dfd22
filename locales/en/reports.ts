export const reports = {
  report: 'Report',
  names: { attendance: 'Attendance', deliveries: 'Deliveries', payroll: 'Payroll' },
  toConfirm: 'To confirm',
  deliveryTotal: 'Total',
  showAll: 'Show all',
  showThisMonth: 'Show this month',
  noDeliveriesTitle: 'No deliveries on these dates',
  noRowsMessage: 'Try other dates or another store.',
  allConfirmedTitle: 'Nothing to confirm',
  allConfirmedMessage: 'Every finished shift on these dates is confirmed.',
  noStatusMatchTitle: 'None with this status',
  noStatusMatchMessage: 'The deliveries on these dates all have another status.',
  confirmDay: {
    action: { one: 'Confirm 1 shift', other: 'Confirm %{count} shifts' },
    title: { one: 'Confirm 1 shift?', other: 'Confirm %{count} shifts?' },
    message: 'This signs off the hours for %{date} in your name.',
    partialMessage:
      'This signs off the hours for %{date} in your name. Shifts that need the owner or belong to another store are left as they are.',
    submit: 'Confirm day',
    done: {
      zero: 'These shifts were already confirmed',
      one: '1 shift confirmed',
      other: '%{count} shifts confirmed',
    },
  },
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
