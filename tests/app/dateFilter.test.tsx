import { waitFor } from '@testing-library/react-native';

import { backend, device, pressButton, renderRoute } from '../support/appTest';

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
