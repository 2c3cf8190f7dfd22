import { screen } from '@testing-library/react-native';

import { backend, findButton, pressButton, renderRoute } from '../support/appTest';
import { addClosedShift } from '../support/shifts';

const THIS_MORNING = { clockIn: '2026-11-06T06:00:00Z', clockOut: '2026-11-06T12:00:00Z' };

describe("Today's Attendance", () => {
  test('lists a member who clocks in while it is open', async () => {
    renderRoute('/', backend.manager);
    await screen.findByText('Nobody has clocked in yet');

    const { id, storeId } = backend.addShift({ clockIn: '2026-11-06T12:43:00Z' });
    backend.publishEvent({ type: 'shift.changed', id, storeId });

    expect(await screen.findByText('Maya Reyes')).toBeVisible();
  });

  test("confirms the closed shifts at once, except the manager's own", async () => {
    addClosedShift(THIS_MORNING);
    addClosedShift({ ...THIS_MORNING, member: backend.manager });
    renderRoute('/', backend.manager);

    await pressButton('Confirm 1 shift');

    await screen.findByText('Confirmed');
    expect(backend.state.shifts.map(({ status }) => status)).toEqual(['confirmed', 'closed']);
  });

  test('confirms one shift from its row', async () => {
    addClosedShift(THIS_MORNING);
    renderRoute('/', backend.manager);
    await pressButton(/Maya Reyes/);

    await pressButton('Confirm shift');

    expect(await screen.findByText('Priya Shah confirmed the shift')).toBeVisible();
  });

  test('counts only the deliveries to verify of the store in the link', async () => {
    backend.handlers.getPendingDeliveryCount = () => ({
      deliveryCount: 3,
      stores: [
        { storeId: backend.store.id, deliveryCount: 1 },
        { storeId: backend.otherStore.id, deliveryCount: 2 },
      ],
    });

    renderRoute(`/attendance?store=${backend.otherStore.id}`, backend.owner);

    expect(await findButton('To verify: 2 deliveries')).toBeVisible();
  });
});
