import { screen } from '@testing-library/react-native';

import {
  backend,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';
import { addFinanceEntry } from '../support/finance';

function openExpenseForm() {
  renderRoute(`/finance/entries/new?kind=expense&store=${backend.store.id}`, backend.owner);
}

async function submitExpense(amount) {
  await fillField('Amount', amount);
  await pressButton('Rent');
  await pressButton('Save expense');
}

describe('Entry form', () => {
  test('stores a weekly expense from the first day of the week', async () => {
    openExpenseForm();
    await pressControl('radio', 'A week');

    await submitExpense('1.250,50');

    await screen.findByText('Expense of £1,250.50 saved');
    expect(backend.state.financeEntries).toMatchObject([
      { period: 'week', periodStart: '2026-11-02', amount: '1250.50' },
    ]);
  });

  test('refuses extra decimal places with a hint', async () => {
    openExpenseForm();

    await submitExpense('12.345');

    expect(await screen.findByText('Use at most 2 decimal places.')).toBeVisible();
  });

  test('stores one entry when a save is repeated after a lost reply', async () => {
    backend.faults.set('createFinanceEntry', { disconnect: 'after' });
    openExpenseForm();
    await submitExpense('200');
    await screen.findByText(/Can't reach Awning/);
    backend.faults.clear();

    await pressButton('Save expense');

    await screen.findByText('Expense of £200 saved');
    expect(backend.state.financeEntries).toHaveLength(1);
  });

  test('completes an earlier category', async () => {
    addFinanceEntry({ kind: 'expense', category: 'Window cleaning' });
    openExpenseForm();
    await fillField('Category', 'clean');

    await pressButton('Window cleaning');

    expect(screen.getByLabelText('Category')).toHaveDisplayValue('Window cleaning');
  });

  test('warns of a weekly entry that covers the same day', async () => {
    addFinanceEntry({
      kind: 'expense',
      category: 'Rent',
      period: 'week',
      periodStart: '2026-11-02',
    });
    openExpenseForm();

    await pressButton('Rent');

    expect(
      await screen.findByText(/High Street already has a weekly Rent entry of £1,000/),
    ).toBeVisible();
  });

  test('warns that wages are deducted already', async () => {
    openExpenseForm();

    await fillField('Category', 'Staff Wages');

    expect(await screen.findByText(/Wages are deducted already/)).toBeVisible();
  });

  test('changes the amount of a stored entry', async () => {
    const { id } = addFinanceEntry();
    renderRoute(`/finance/entries/${id}`, backend.owner);

    await fillField('Amount', '990.10');
    await pressButton('Save sale');

    expect(await findButton('Sales: £990.10')).toBeVisible();
  });

  test('deletes an entry that has unsaved changes without a discard dialog', async () => {
    addFinanceEntry();
    renderRoute('/finance', backend.owner);
    await pressButton(/Takings/);
    await fillField('Amount', '5');

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await screen.findByText('No entries on these dates')).toBeVisible();
  });
});

describe("Day's Sales", () => {
  test('sends the stores that have an amount in one request', async () => {
    renderRoute('/finance/daily-sales?date=2026-11-05', backend.owner);
    await fillField('High Street', '£1,250.50');
    await fillField('Riverside', '0');

    await pressButton('Save sales');

    await screen.findByText('Sales saved for 2 stores');
    expect(backend.getExchanges('createFinanceEntries')[0].body.entries).toMatchObject([
      { storeId: backend.store.id, periodStart: '2026-11-05', amount: '1250.5' },
      { storeId: backend.otherStore.id, periodStart: '2026-11-05', amount: '0' },
    ]);
  });

  test('requires an amount for at least one store', async () => {
    renderRoute('/finance/daily-sales', backend.owner);

    await pressButton('Save sales');

    expect(await screen.findByText('Enter the sales of at least one store.')).toBeVisible();
  });
});
