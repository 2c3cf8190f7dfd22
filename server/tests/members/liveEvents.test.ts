import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { buildInvitation } from '../support/auth.ts';
import { subscribeMember } from '../support/live.ts';
import { editMember } from '../support/members.ts';

describe('member.changed', () => {
  test.for(['owner', 'employee'])(
    'reaches the %s when the employee is edited',
    async (role, { server, business }) => {
      const { owner, employee } = business;
      const socket = await subscribeMember(server, business[role]);

      await editMember(owner, employee, { role: 'manager' });

      expect(await socket.receiveMessage()).toEqual({
        type: 'member.changed',
        id: employee.id,
        storeId: null,
      });
    },
  );

  test('reaches the owner when a member is invited', async ({ server, owner }) => {
    const socket = await subscribeMember(server, owner);

    const { body: member } = await owner.post('/members', buildInvitation());

    expect((await socket.receiveMessage()).id).toBe(member.id);
  });

  test("does not reach the employee's manager", async ({ server, owner, manager, employee }) => {
    const socket = await subscribeMember(server, manager);

    await editMember(owner, employee, { hourlyRate: '13.00' });
    await editMember(owner, manager, { hourlyRate: '15.00' });

    expect((await socket.receiveMessage()).id).toBe(manager.id);
  });
});

describe("a member's socket", () => {
  test('closes on deactivation', async ({ server, owner, employee }) => {
    const socket = await subscribeMember(server, employee);

    await editMember(owner, employee, { active: false });

    expect((await socket.waitForClose()).closeCode).toBe(4401);
  });

  test('closes when they are signed out everywhere', async ({ server, owner, employee }) => {
    const socket = await subscribeMember(server, employee);

    await owner.post(`/members/${employee.id}/sign-out`);

    expect((await socket.waitForClose()).closeCode).toBe(4401);
  });
});
