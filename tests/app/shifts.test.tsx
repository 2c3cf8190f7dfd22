import { screen } from '@testing-library/react-native';

import {
  backend,
  device,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';
import { addClosedShift, getSubmittedBodies } from '../support/shifts';

describe('Shift list', () => {
  test('lists a shift that needs attention before newer shifts', async () => {
    addClosedShift();
    backend.addShift({ member: backend.manager, clockIn: '2026-11-02T08:00:00Z' });

    renderRoute('/shifts', backend.owner);

    const names = await screen.findAllByText(/Maya Reyes|Priya Shah/);
    expect(names.map(({ props }) => props.children)).toEqual(['Priya Shah', 'Maya Reyes']);
  });

  test('filters by the chosen person', async () => {
    addClosedShift();
    renderRoute('/shifts', backend.owner);
    await pressButton('Everyone');

    await pressControl('radio', /Priya Shah/);

    expect(await screen.findByText('No shifts match')).toBeVisible();
  });

  test("clears a link's filters from the empty state", async () => {
    addClosedShift();
    renderRoute(
      `/shifts?member=${backend.manager.id}&from=2026-10-01&to=2026-10-31`,
      backend.owner,
    );

    await pressButton('Show all shifts');

    expect(await screen.findByText('Maya Reyes')).toBeVisible();
  });
});

describe('Shift detail', () => {
  test('requires a reason to void a shift', async () => {
    renderRoute(`/shifts/${addClosedShift().id}`, backend.owner);
    await pressButton('Void this shift');
    await fillField('Reason', '  ');

    await pressButton('Void shift');

    expect(await screen.findByText('Give a reason.')).toBeVisible();
  });

  test('shows the reason for voiding in the history', async () => {
    renderRoute(`/shifts/${addClosedShift().id}`, backend.owner);
    await pressButton('Void this shift');
    await pressButton('Duplicate');

    await pressButton('Void shift');

    expect(await screen.findByText('“Duplicate”')).toBeVisible();
  });

  test('ends a stale shift at the picked time of the day on which it began', async () => {
    const shift = backend.addShift({ clockIn: '2026-11-05T17:31:00Z' });
    renderRoute(`/shifts/${shift.id}`, backend.owner);
    await pressButton('Clock Maya out');
    await device.pickDateTime('Clock-out time', '23:00');

    await pressButton('Clock out at 23:00');

    expect(await screen.findByText('Clock-out set to Thu 5 Nov, 23:00.')).toBeVisible();
  });

  test('tells a manager why they cannot confirm their own shift', async () => {
    const shift = addClosedShift({ member: backend.manager });

    renderRoute(`/shifts/${shift.id}`, backend.manager);

    expect(
      await screen.findByText('Another manager or the owner confirms your own shifts.'),
    ).toBeVisible();
  });
});

describe('Shift editor', () => {
  test("fills in the chosen person's store", async () => {
    renderRoute('/shifts/new', backend.owner);
    await pressButton(/^Person:/);

    await pressControl('radio', /Ellie Turner/);

    expect(await findButton('Store: Riverside')).toBeVisible();
  });

  test('shows the error of a dry run before saving', async () => {
    renderRoute(`/shifts/${addClosedShift().id}/edit`, backend.owner);

    await device.pickDateTime('Date', '2026-11-06');

    expect(await screen.findByText("This time hasn't happened yet.")).toBeVisible();
  });

  test('refuses an edit that changes nothing', async () => {
    renderRoute(`/shifts/${addClosedShift().id}/edit`, backend.owner);
    await pressButton('Late scan');

    await pressButton('Save changes');

    await screen.findByText(/^Nothing has changed yet/);
    expect(getSubmittedBodies('editShift')).toEqual([]);
  });

  test('keeps the typed reason when saving is refused', async () => {
    renderRoute(
      `/shifts/new?member=${backend.employee.id}&store=${backend.store.id}`,
      backend.owner,
    );
    await screen.findByText('8h 00m');
    await fillField('Reason', 'Covered for Tom');
    backend.faults.set('createShift', { errorCode: 'PAY_PERIOD_CLOSED' });

    await pressButton('Save shift');

    await screen.findByText(/closed pay period/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Covered for Tom');
  });
});
