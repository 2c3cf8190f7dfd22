import { screen } from '@testing-library/react-native';

import {
  backend,
  device,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';
import { addFinanceEntry } from '../support/finance';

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
