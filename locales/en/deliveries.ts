export const deliveries = {
  number: 'No. %{number}',
  lineCount: { one: '1 line', other: '%{count} lines' },
  status: { submitted: 'Submitted', verified: 'Verified', discrepancy: 'Discrepancy' },
  units: { pcs: 'pcs', kg: 'kg', l: 'l', box: 'box', pack: 'pack' },

  quantity: {
    withUnit: '%{quantity} %{unit}',
    short: '%{quantity} short',
    over: '%{quantity} over',
    increase: '%{label}: one more',
    decrease: '%{label}: one less',
    blank: 'not counted',
    required: 'Enter a quantity.',
    notPositive: 'Enter a quantity above 0.',
    tooLarge: 'Enter a quantity below a billion.',
  },
};
