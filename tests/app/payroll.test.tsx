import { screen, within } from '@testing-library/react-native';

import { backend, fillField, findButton, pressButton, renderRoute } from '../support/appTest';

const TUESDAY_SHIFT = { clockIn: '2026-10-27T09:00Z', clockOut: '2026-10-27T16:30Z' };

function addClosedPeriod(from, to) {
  backend.handlers.closePayPeriod({
    state: backend.state,
    now: backend.timeSource.getCurrentTime(),
    body: { from, to },
    getCaller: () => ({ member: backend.owner }),
  });
}

describe('Payroll', () => {
  beforeEach(() => void backend.addShift(TUESDAY_SHIFT));

  test("shows a person's time, rate and gross pay for last week", async () => {
    renderRoute('/payroll', backend.owner);

    const row = await findButton(/Maya Reyes/);

    expect(row).toHaveTextContent(/7h 30m at £12\.50\/h£93\.75/);
  });

  test('falls back to last week when the link has an invalid date', async () => {
    renderRoute('/payroll?from=2026-13-45&to=tomorrow', backend.owner);

    expect(await screen.findByText('26 Oct – 1 Nov')).toBeVisible();
  });

  test('disables closing while the range has an open shift', async () => {
    backend.addShift({ member: backend.manager, clockIn: '2026-10-30T09:00Z' });
    renderRoute('/payroll', backend.owner);

    await screen.findByText('Still clocked in');

    expect(screen.getByRole('button', { name: 'Close pay period' })).toBeDisabled();
  });

  test('shows no pay when the checklist fails to load', async () => {
    backend.faults.set('getPayPeriodChecklist', { errorCode: 'INTERNAL_ERROR' });
    renderRoute('/payroll', backend.owner);

    await screen.findByText("Couldn't load this");

    expect(screen.queryByText('£93.75')).toBeNull();
  });

  test('names the closed pay period that overlaps the range', async () => {
    addClosedPeriod('2026-10-05', '2026-10-11');
    renderRoute('/payroll?from=2026-10-01&to=2026-10-31', backend.owner);

    expect(await screen.findByText(/in the closed pay period 5 Oct – 11 Oct/)).toBeVisible();
  });

  test('shows why the server refused to close the range', async () => {
    backend.faults.set('closePayPeriod', { errorCode: 'PAY_PERIOD_UNRESOLVED' });
    renderRoute('/payroll', backend.owner);
    await pressButton('Close pay period');

    await pressButton('Close and lock');

    const dialog = screen.getByLabelText('Close 26 Oct – 1 Nov?');
    expect(await within(dialog).findByText(/Sort out the open shifts/)).toBeOnTheScreen();
  });
});

describe('Pay Periods', () => {
  beforeEach(() => {
    addClosedPeriod('2026-10-05', '2026-10-11');
    renderRoute('/pay-periods', backend.owner);
  });

  test('opens the payroll of the range after the last closed one', async () => {
    await pressButton('Review 12 Oct – 18 Oct');

    expect(await findButton('12 Oct – 18 Oct')).toBeVisible();
  });

  test('requires a reason for reopening', async () => {
    await pressButton(/Closed by/);
    await pressButton('Reopen');
    await fillField('Reason', '  ');

    await pressButton('Reopen pay period');

    expect(await screen.findByText('Give a reason.')).toBeVisible();
  });

  test("shows the reason in a reopened period's history", async () => {
    await pressButton(/Closed by/);
    await pressButton('Reopen');
    await fillField('Reason', 'Missed a shift');
    await pressButton('Reopen pay period');

    await pressButton(/Reopened by Olivia Hart/);

    expect(await screen.findByText('Missed a shift')).toBeVisible();
  });
});
