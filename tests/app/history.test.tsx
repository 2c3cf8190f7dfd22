import { screen, waitFor } from '@testing-library/react-native';

import { backend, device, pressButton, renderRoute } from '../support/appTest';
import { addClosedShift } from '../support/shifts';

async function openDateFilter(serverTime) {
  backend.timeSource.setTime(serverTime);
  backend.store.utcOffsetMinutes = 60;
  backend.addShift({ clockIn: '2026-03-02T09:00:00Z', clockOut: '2026-03-02T17:00:00Z' });
  renderRoute('/history', backend.employee);
  await pressButton('All dates');
}

function expectRequestedRange(expectedRange) {
  return waitFor(() =>
    expect(backend.getExchanges('listShifts').at(-1).query).toMatchObject(expectedRange),
  );
}

describe('My History', () => {
  test("shows a manager none of their team's shifts", async () => {
    addClosedShift();

    renderRoute('/history', backend.manager);

    expect(await screen.findByText('No shifts yet')).toBeVisible();
  });

  test('hides the shifts outside the chosen dates', async () => {
    addClosedShift();
    addClosedShift({ clockIn: '2026-10-29T10:00:00Z', clockOut: '2026-10-29T14:00:00Z' });
    renderRoute('/history', backend.employee);
    await pressButton('All dates');

    await pressButton('Last week');

    await screen.findByText('10:00 – 14:00');
    expect(screen.queryByText('09:00 – 17:00')).toBeNull();
  });

  test('lists a void shift under the Void filter', async () => {
    addClosedShift({ status: 'void' });
    renderRoute('/history', backend.employee);

    await pressButton('Void');

    expect(await screen.findByText('09:00 – 17:00')).toBeVisible();
  });
});

describe('Date filter of My History', () => {
  test('requests February for "Last month" on 31 March', async () => {
    await openDateFilter('2026-03-31T23:30:00+01:00');

    await pressButton('Last month');

    await expectRequestedRange({ from: '2026-02-01', to: '2026-02-28' });
  });

  test('requests the picked date at 00:20 in summer', async () => {
    await openDateFilter('2026-07-01T00:20:00+01:00');

    await device.pickDateTime('First day', '2026-04-05');
    await pressButton('Show these dates');

    await expectRequestedRange({ from: '2026-04-05', to: '2026-07-05' });
  });
});
