import { screen } from '@testing-library/react-native';

import { buildCorrectionRequest } from '@/dev/fake-api/fixtures/correctionRequests';
import { buildDelivery } from '@/dev/fake-api/fixtures/deliveries';

import {
  backend,
  device,
  fillField,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';
import { addFinanceEntry } from '../support/finance';

function findButton(name) {
  return screen.findByRole('button', { name });
}

function openExpenseForm() {
  renderRoute(`/finance/entries/new?kind=expense&store=${backend.store.id}`, backend.owner);
}

async function submitExpense(amount) {
  await fillField('Amount', amount);
  await pressButton('Rent');
  await pressButton('Save expense');
}

describe('Owner Home', () => {
  test('shows the set-up checklist to a business without shifts or entries', async () => {
    renderRoute('/', backend.owner);

    expect(await screen.findByText('2 of 4 done')).toBeVisible();
  });

  test('lists a stale shift with its store and duration', async () => {
    backend.addShift({ clockIn: '2026-11-05T17:30:30Z', needsAttention: true });

    renderRoute('/', backend.owner);

    expect(await findButton(/Maya Reyes is still clocked in/)).toHaveTextContent(
      /High Street · 19h 12m/,
    );
  });

  test('opens a pending correction request', async () => {
    const requestedShift = backend.addShift({
      clockIn: '2026-11-05T09:00:00Z',
      clockOut: '2026-11-05T17:00:00Z',
    });
    backend.state.correctionRequests.push(
      buildCorrectionRequest({
        requestedShift,
        storedShift: requestedShift,
        reason: 'My phone was flat',
        createdAt: '2026-11-06T08:00:00+00:00',
      }),
    );
    renderRoute('/', backend.owner);

    await pressButton(/Maya asked for a correction/);

    expect(await screen.findByText(/My phone was flat/)).toBeVisible();
  });

  test('combines several submitted deliveries in one row', async () => {
    const fields = {
      member: backend.employee,
      store: backend.store,
      submittedAt: '2026-11-06T08:00:00Z',
    };
    backend.state.deliveries.push(buildDelivery(fields), buildDelivery(fields));

    renderRoute('/', backend.owner);

    expect(await findButton(/2 deliveries need verifying/)).toBeVisible();
  });

  test('clears missing sales once they are entered', async () => {
    for (const { id } of backend.state.stores.slice(1))
      addFinanceEntry({ storeId: id, periodStart: '2026-11-05' });
    renderRoute('/', backend.owner);

    await pressButton(/High Street · Yesterday/);
    await fillField('High Street', '0');
    await pressButton('Save sales');

    expect(await screen.findByText('All caught up')).toBeVisible();
  });

  test('opens this week in Finance again after its range was changed', async () => {
    addFinanceEntry();
    renderRoute('/', backend.owner);
    await pressButton('Profit this week: £1,000');
    await pressButton('Previous period');
    await pressControl('tab', 'Home');

    await pressButton('Profit this week: £1,000');

    expect(await screen.findByText('2 Nov – 8 Nov')).toBeVisible();
  });
});

describe('Finance', () => {
  test('keeps its range while another tab is open', async () => {
    renderRoute('/finance', backend.owner);
    await pressControl('radio', 'Month');
    await pressControl('tab', 'Manage');

    await pressControl('tab', 'Finance');

    expect(await screen.findByText('November 2026')).toBeVisible();
  });

  test('applies a custom range', async () => {
    addFinanceEntry({ periodStart: '2026-10-20', amount: '55.10' });
    renderRoute('/finance', backend.owner);

    await pressControl('radio', 'Custom');
    await device.pickDateTime('First day', '2026-10-20');
    await pressButton('Show these dates');

    expect(await findButton('Sales: £55.10')).toBeVisible();
  });

  test('filters by a store when its row is pressed', async () => {
    addFinanceEntry();
    addFinanceEntry({ storeId: backend.otherStore.id, amount: '250' });
    renderRoute('/finance', backend.owner);

    await pressButton(/Cash flow £250/);

    expect(await findButton('Sales: £250')).toBeVisible();
  });

  test('says that the day view excludes a weekly entry', async () => {
    addFinanceEntry({ period: 'week', periodStart: '2026-11-02' });
    renderRoute('/finance', backend.owner);

    await pressControl('radio', 'Day');

    expect(await screen.findByText(/The day view leaves out 1 weekly entry/)).toBeVisible();
  });

  test('says that wages exclude an open shift', async () => {
    backend.addShift({ clockIn: '2026-11-06T09:00:00Z' });

    renderRoute('/finance', backend.owner);

    expect(await screen.findByText('Wages leave out 1 open shift.')).toBeVisible();
  });

  test('says that wages include a shift that needs attention', async () => {
    backend.addShift({
      clockIn: '2026-11-02T09:00:00Z',
      clockOut: '2026-11-03T08:55:00Z',
      needsAttention: true,
    });

    renderRoute('/finance', backend.owner);

    expect(await screen.findByText('Wages include 1 shift that needs attention.')).toBeVisible();
  });

  test('shows the change in profit from the previous period', async () => {
    addFinanceEntry({ periodStart: '2026-11-05' });
    addFinanceEntry({ periodStart: '2026-10-29', amount: '800' });

    renderRoute('/finance', backend.owner);

    expect(await screen.findByText('+25% on week before')).toBeVisible();
  });

  test('names the days that an unfinished week is compared by', async () => {
    renderRoute('/finance', backend.owner);

    await pressButton('Profit so far: £0');

    expect(
      await screen.findByText('Changes compare 2 Nov – 5 Nov with 26 Oct – 29 Oct'),
    ).toBeVisible();
  });

  test('shows the formula when profit is pressed', async () => {
    renderRoute('/finance', backend.owner);

    await pressButton('Profit so far: £0');

    expect(await screen.findByText('Sales − expenses − wages')).toBeVisible();
  });

  test('shows the values of a pressed chart column', async () => {
    addFinanceEntry();
    backend.addShift({ clockIn: '2026-11-03T09:00:00Z', clockOut: '2026-11-03T16:30:00Z' });
    renderRoute('/finance', backend.owner);

    await pressButton(/^Tuesday/);

    expect(await screen.findByText('−£93.75')).toBeVisible();
  });

  test('lists the part of a weekly entry that falls in the range', async () => {
    addFinanceEntry({ period: 'week', periodStart: '2026-03-29' });

    renderRoute('/finance/entries?from=2026-03-01&to=2026-03-31', backend.owner);

    expect(await findButton(/Takings/)).toHaveTextContent(/£428\.58of £1,000/);
  });
});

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

  test('points out a weekly entry that covers the same day', async () => {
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

  test('points out that wages are deducted already', async () => {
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

  test('deletes an entry that has unsaved changes without a second question', async () => {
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
