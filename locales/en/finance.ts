export const finance = {
  figures: {
    sales: 'Sales',
    expenses: 'Expenses',
    wages: 'Wages',
    cashFlow: 'Cash flow',
    profit: 'Profit',
  },
  wageShare: 'Wages of sales',
  percent: '%{value}%',
};
