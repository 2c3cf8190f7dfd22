import { screen, waitFor } from '@testing-library/react-native';

import {
  backend,
  device,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';

function renderMember(member = backend.employee) {
  renderRoute(`/team/${member.id}`, backend.owner);
}

async function submitInvitation({ email = 'ben@example.com', hourlyRate = '12.50' }) {
  renderRoute(`/team?store=${backend.store.id}`, backend.owner);
  await pressButton('Invite someone');
  await fillField('Full name', 'Ben Carter');
  await fillField('Email', email);
  await fillField('Hourly rate', hourlyRate);
  await pressButton('Send invitation');
}

describe('Team', () => {
  test('lists the matches of a search with their role, stores and status', async () => {
    renderRoute('/team', backend.owner);

    await fillField('Search by name or email', ' priya ');

    await screen.findByText('1 person');
    expect(screen.getByRole('button', { name: /Priya Shah/ })).toHaveTextContent(
      /Manager · High Street, Riverside.*Active/u,
    );
  });

  test('clears a search that matches nobody', async () => {
    renderRoute('/team', backend.owner);
    await fillField('Search by name or email', 'zzz');

    await pressButton('Show everyone');

    expect(await screen.findByText('14 people')).toBeVisible();
  });
});

describe('Invitation', () => {
  test('sends a rate typed with a decimal comma as a decimal string', async () => {
    await submitInvitation({ hourlyRate: '£12,75' });

    await findButton(/Ben Carter/);
    expect(backend.getExchanges('inviteMember')[0].body).toEqual({
      displayName: 'Ben Carter',
      email: 'ben@example.com',
      language: 'en',
      role: 'employee',
      storeIds: [backend.store.id],
      hourlyRate: '12.75',
    });
  });

  test('refuses a rate above 10,000', async () => {
    await submitInvitation({ hourlyRate: '10000.01' });

    expect(await screen.findByText('The rate can be at most 10,000.')).toBeVisible();
  });

  test('navigates to the deactivated member who has the address', async () => {
    await submitInvitation({ email: 'former@example.com' });

    await pressButton('Open the page for Callum Reid');

    expect(await findButton('Reactivate')).toBeVisible();
  });

  test('shows a mail failure that occurs while the page is open', async () => {
    backend.employee.invitation = { inviteStatus: 'pending', mailProblem: null };
    renderMember();
    await screen.findByText('Invited');

    backend.employee.invitation = { inviteStatus: 'pending', mailProblem: 'undeliverable' };

    expect(await screen.findByText(/^The email couldn't be delivered/)).toBeVisible();
  });

  test('resends an expired invitation', async () => {
    backend.employee.invitation = { inviteStatus: 'expired', mailProblem: null };
    renderMember();

    await pressButton('Resend invitation');

    expect(await screen.findByText('Invited')).toBeVisible();
  });
});

describe('Member', () => {
  test('saves a new role and store assignment', async () => {
    renderMember();
    await pressButton('Edit details');
    await pressControl('radio', /^Manager/);
    await pressButton(/^Stores:/);
    await pressControl('checkbox', /^Riverside/);
    await pressButton('Done');

    await pressButton('Save');

    expect(await findButton(/^Manager/)).toHaveTextContent(/High Street, Riverside/);
  });

  test('keeps a demotion that happened while the name was being edited', async () => {
    renderRoute(`/team/${backend.manager.id}/edit`, backend.owner);
    await fillField('Full name', 'Priya Rao');
    backend.manager.role = 'employee';

    await pressButton('Save');

    await screen.findByText('Your changes are saved');
    expect(backend.manager).toMatchObject({ displayName: 'Priya Rao', role: 'employee' });
  });

  test('explains why the last owner cannot be demoted', async () => {
    renderRoute(`/team/${backend.owner.id}/edit`, backend.owner);
    await pressControl('radio', /^Employee/);

    await pressButton('Save');

    expect(await screen.findByText(/^A business needs an owner/)).toBeVisible();
  });

  test('adds a backdated rate to the rate history', async () => {
    backend.addShift({ clockIn: '2026-10-20T09:00:00Z', clockOut: '2026-10-20T17:00:00Z' });
    renderMember();
    await pressButton('Change rate');
    await fillField('Hourly rate', '13.20');
    await device.pickDateTime('Applies from', '2026-10-16');

    await pressButton('Save rate');

    expect(await screen.findByText('From 16 Oct 2026')).toBeVisible();
    expect(screen.getByText('£13.20 an hour')).toBeVisible();
  });

  test('removes a dated rate', async () => {
    backend.employee.payRates = [
      { effectiveFrom: '1000-01-01', hourlyRate: '12.50' },
      { effectiveFrom: '2026-12-01', hourlyRate: '130.00' },
    ];
    renderMember();
    await pressButton('Remove the rate from 1 Dec 2026');

    await pressButton('Remove');

    await waitFor(() => expect(backend.employee.payRates).toHaveLength(1));
  });

  test('signs the member out everywhere after a confirmation', async () => {
    renderMember();
    await pressButton(/^Sign out everywhere/);

    await pressButton('Sign out');

    await screen.findByText('Maya is signed out everywhere');
    expect(backend.getExchanges('signOutMember')).toMatchObject([
      { params: { id: backend.employee.id } },
    ]);
  });

  test('reactivates a deactivated member', async () => {
    backend.employee.active = false;
    renderMember();

    await pressButton('Reactivate');

    expect(await screen.findByText('Active')).toBeVisible();
  });
});

describe('Deactivation', () => {
  async function deactivateEmployee() {
    renderMember();
    await pressButton(/^Deactivate Maya/);
    await pressButton('Deactivate');
  }

  test('closes the open shift by default', async () => {
    const shift = backend.addShift({ clockIn: '2026-11-06T09:00:00Z' });

    await deactivateEmployee();

    await screen.findByText('Maya Reyes is deactivated');
    expect(shift.status).toBe('closed');
  });

  test('leaves a stale shift open by default', async () => {
    backend.addShift({ clockIn: '2026-11-05T09:00:00Z' }).needsAttention = true;

    await deactivateEmployee();

    await screen.findByText('Maya Reyes is deactivated');
    expect(backend.getExchanges('forceClockOut')).toEqual([]);
  });

  test('reports a clock-out that fails after the deactivation', async () => {
    backend.addShift({ clockIn: '2026-11-06T09:00:00Z' });
    backend.faults.set('forceClockOut', { disconnect: 'before' });

    await deactivateEmployee();

    expect(await screen.findByText(/^They are deactivated, but we couldn't/)).toBeVisible();
  });
});
