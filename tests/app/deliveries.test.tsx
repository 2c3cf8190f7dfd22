import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildVerifiedFields } from '@/dev/fake-api/fixtures/deliveries';

import { backend, findButton, pressButton, pressControl, renderRoute } from '../support/appTest';

/** Adds a delivery of which the manager received 9 pieces instead of 10. */
function addDiscrepancy() {
  const verifiedFields = buildVerifiedFields({
    verifier: backend.manager,
    verifiedAt: '2026-11-06T12:30:00+00:00',
    lines: [{ qtyReceived: '9', flagged: true, flagNote: 'One carton burst' }],
  });
  return Object.assign(
    backend.addDelivery({ submittedAt: '2026-11-06T11:20:00Z' }),
    verifiedFields,
  );
}

async function findRowTitles() {
  return (await screen.findAllByText(/ · No\. \d+$/)).map(({ props }) => props.children);
}

describe('Deliveries Board', () => {
  test.each([
    ['owner', ['High Street · No. 2', 'High Street · No. 1']],
    ['manager', ['High Street · No. 2']],
  ])('starts on the default status of the %s', async (role, expectedTitles) => {
    addDiscrepancy();
    backend.addDelivery();

    renderRoute('/deliveries', backend[role]);

    expect(await findRowTitles()).toEqual(expectedTitles);
  });

  test('filters by store', async () => {
    backend.addDelivery();
    backend.addDelivery({ store: backend.otherStore });
    renderRoute('/deliveries', backend.owner);

    await pressButton('All stores');
    await pressControl('radio', /Riverside/);

    expect(await findRowTitles()).toEqual(['Riverside · No. 2']);
  });

  test('follows the status of a link while it is mounted', async () => {
    addDiscrepancy();
    backend.addDelivery();
    renderRoute('/deliveries', backend.owner);
    await pressButton('Submitted');

    await act(async () => router.navigate('/deliveries?status=discrepancy'));

    expect(await findRowTitles()).toEqual(['High Street · No. 1']);
  });

  test('returns to the default status when its tab is opened again', async () => {
    addDiscrepancy();
    backend.addDelivery();
    renderRoute('/deliveries', backend.manager);
    await pressButton('Discrepancy');

    await pressControl('tab', 'Reports');
    await pressControl('tab', /^Deliveries/);

    expect(await findRowTitles()).toEqual(['High Street · No. 2']);
  });

  test('clears both filters from the empty state', async () => {
    backend.addDelivery();
    renderRoute(`/deliveries?status=verified&store=${backend.otherStore.id}`, backend.owner);

    await pressButton('Show all deliveries');

    expect(await findRowTitles()).toEqual(['High Street · No. 1']);
  });

  test("leaves a manager's own delivery out of the tab's count", async () => {
    backend.addDelivery();
    backend.addDelivery({ member: backend.manager });

    renderRoute('/deliveries', backend.manager);

    expect(await screen.findByRole('tab', { name: 'Deliveries, 1 to verify' })).toBeVisible();
  });
});

describe('Delivery detail', () => {
  test('shows who recorded and who verified, and when', async () => {
    renderRoute(`/deliveries/${addDiscrepancy().id}`, backend.owner);

    expect(await screen.findByText('Recorded by Maya Reyes')).toBeVisible();
    expect(screen.getByText(/6 Nov 2026 · 11:20/)).toBeVisible();
    expect(screen.getByText('Verified by Priya Shah')).toBeVisible();
    expect(screen.getByText(/6 Nov 2026 · 12:30/)).toBeVisible();
  });

  test('shows sent against received, with the note of a flag', async () => {
    renderRoute(`/deliveries/${addDiscrepancy().id}`, backend.employee);

    expect(await screen.findByText(/^Sent 10 pcs/)).toBeVisible();
    expect(screen.getByText('9 pcs')).toBeVisible();
    expect(screen.getByText('One carton burst')).toBeVisible();
  });

  test('lets an owner verify their own delivery', async () => {
    renderRoute(`/deliveries/${backend.addDelivery({ member: backend.owner }).id}`, backend.owner);

    await pressButton('Verify delivery');

    expect(await screen.findByText('0 of 1 line checked')).toBeVisible();
  });

  test.each([
    ['manager', 'Waiting for another manager or the owner'],
    ['employee', "Waiting for the store's manager"],
  ])('does not let the %s verify their own delivery', async (role, expectedMessage) => {
    renderRoute(`/deliveries/${backend.addDelivery({ member: backend[role] }).id}`, backend[role]);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Verify delivery' })).toBeNull();
  });

  test('starts a draft from the lines of a delivery that needs a correction', async () => {
    renderRoute(`/deliveries/${addDiscrepancy().id}`, backend.owner);

    await pressButton('Record a correction');

    expect(await findButton('Submit 1 line')).toBeVisible();
  });

  test('navigates from a delivery to its correction', async () => {
    const original = addDiscrepancy();
    backend.addDelivery({ correctsDeliveryId: original.id });
    renderRoute(`/deliveries/${original.id}`, backend.owner);

    await pressButton(/High Street · No\. 2/);

    expect(await screen.findByText('Delivery No. 2')).toBeVisible();
  });
});
