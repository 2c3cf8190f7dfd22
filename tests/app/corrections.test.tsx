import { screen } from '@testing-library/react-native';

import { backend, device, fillField, pressButton, renderRoute } from '../support/appTest';
import { addClosedShift, addCorrectionRequest, getSubmittedBodies } from '../support/shifts';

describe('Requesting a correction', () => {
  test.each([
    { duration: '12h 00m', clockIn: '2026-11-06T00:43:00Z', expectedCount: 0 },
    { duration: '12h 01m', clockIn: '2026-11-06T00:42:00Z', expectedCount: 1 },
  ])(
    'shows $expectedCount prompts after a scan closes a shift of $duration',
    async ({ clockIn, expectedCount }) => {
      backend.addShift({ clockIn });
      renderRoute('/scan', backend.employee);

      await device.scanCode(backend.createClockToken());

      await screen.findByText('Clocked out');
      expect(screen.queryAllByText('Forgot to clock out?')).toHaveLength(expectedCount);
    },
  );

  test('keeps the seconds of the time that was not changed', async () => {
    const shift = addClosedShift({ clockIn: '2026-11-05T09:00:41Z' });
    renderRoute(`/shifts/${shift.id}`, backend.employee);
    await pressButton('Ask for a correction');
    await device.pickDateTime('Clock-out time', '18:00');
    await pressButton('No phone');

    await pressButton('Send request');

    await screen.findByText('Pending');
    expect(getSubmittedBodies('createCorrectionRequest')).toMatchObject([
      { clockIn: '2026-11-05T09:00:41+00:00', clockOut: '2026-11-05T18:00' },
    ]);
  });

  test('shows the request for a missed shift in an empty history', async () => {
    renderRoute('/history', backend.employee);
    await screen.findByText('No shifts yet');
    await pressButton('Add a missed shift');
    await pressButton('No phone');

    await pressButton('Send request');

    expect(await screen.findByText('Thu 5 Nov · 09:00 – 17:00')).toBeVisible();
  });

  test('withdraws a pending request', async () => {
    addCorrectionRequest();
    renderRoute('/corrections', backend.employee);
    await pressButton(/^Missed shift/);
    await pressButton('Withdraw request');

    await pressButton('Withdraw');

    expect(await screen.findByText('No requests yet')).toBeVisible();
  });

  test("navigates from My History to the owner's note on a rejection", async () => {
    addCorrectionRequest({
      storedShift: addClosedShift(),
      status: 'rejected',
      reviewNote: 'We closed at five',
      reviewedByName: 'Olivia Hart',
      reviewedAt: '2026-11-06T08:00:00Z',
    });
    renderRoute('/history', backend.employee);
    await screen.findByText('09:00 – 17:00');

    await pressButton(/Rejected/);

    expect(await screen.findByText('“We closed at five”')).toBeVisible();
  });
});

describe('Reviewing a correction request', () => {
  test('shows the times before and after', async () => {
    const request = addCorrectionRequest({ storedShift: addClosedShift() });

    renderRoute(`/corrections/${request.id}`, backend.owner);

    expect(
      await screen.findByLabelText('Clock-out: recorded 17:00, requested 18:00'),
    ).toBeVisible();
  });

  test('does not show a renamed store as a change of store', async () => {
    const storedShift = addClosedShift({ storeName: 'Old Bakery' });

    renderRoute(`/corrections/${addCorrectionRequest({ storedShift }).id}`, backend.owner);

    await screen.findByText('Pending');
    expect(screen.queryByText('Old Bakery')).toBeNull();
  });

  test('shows a wage decrease with a minus sign', async () => {
    const storedShift = addClosedShift({ clockOut: '2026-11-05T19:00:00Z' });

    renderRoute(`/corrections/${addCorrectionRequest({ storedShift }).id}`, backend.owner);

    expect(await screen.findByText('−£12.50')).toBeVisible();
  });

  test('names the shift that blocks an approval', async () => {
    addClosedShift();
    renderRoute(`/corrections/${addCorrectionRequest().id}`, backend.owner);
    await pressButton('Approve');

    await pressButton('Approve request');

    expect(
      await screen.findByText(
        "This overlaps Maya's shift at High Street on Thu 5 Nov, 09:00 – 17:00.",
      ),
    ).toBeOnTheScreen();
  });

  test('rejects with a note', async () => {
    renderRoute(`/corrections/${addCorrectionRequest().id}`, backend.owner);
    await pressButton('Reject');
    await fillField('Reason', 'We were closed');

    await pressButton('Reject request');

    expect(await screen.findByText('“We were closed”')).toBeVisible();
  });

  test('shows a notice when the displayed request is withdrawn', async () => {
    const { id } = addCorrectionRequest();
    renderRoute(`/corrections/${id}`, backend.owner);
    await screen.findByText('Pending');

    backend.state.correctionRequests = [];
    backend.publishEvent({ type: 'correctionRequest.changed', id, storeId: null });

    expect(await screen.findByText('This request is gone')).toBeVisible();
  });
});
