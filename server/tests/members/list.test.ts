import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { buildInvitation } from '../support/auth.ts';
import { createTestMember } from '../support/builders.ts';
import { scanCurrentCode } from '../support/clock.ts';
import { editMember } from '../support/members.ts';

async function fetchNames(owner, query?) {
  const response = await owner.get('/members', query);
  return response.body.items.map(({ displayName }) => displayName);
}

describe('GET /members', () => {
  test("lists only the organisation's members, by name", async ({ owner, otherBusiness }) => {
    await createTestMember(otherBusiness.organisation, { displayName: 'Ben Cole' });

    expect(await fetchNames(owner)).toEqual(['Maya Reyes', 'Olivia Hart', 'Priya Shah']);
  });

  test('gives each member their own stores, rate and open shift', async ({ business }) => {
    const { owner, manager, employee, store, otherStore } = business;
    await editMember(owner, manager, { hourlyRate: '15.00', storeIds: [otherStore.id, store.id] });
    await scanCurrentCode(employee, manager, otherStore);

    const response = await owner.get('/members');

    expect(response.body.items).toMatchObject([
      { storeNames: ['High Street'], hourlyRate: '12.50', openShift: { storeName: 'Riverside' } },
      { storeNames: [], hourlyRate: '12.50', openShift: null },
      { storeNames: ['High Street', 'Riverside'], hourlyRate: '15.00', openShift: null },
    ]);
  });

  test('pages between members who have the same name', async ({
    organisation,
    owner,
    employee,
  }) => {
    const secondMember = await createTestMember(organisation, { displayName: 'Maya Reyes' });

    const { body: firstPage } = await owner.get('/members', { limit: 1 });
    const { body: secondPage } = await owner.get('/members', {
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { id: employee.id },
      { id: secondMember.id },
    ]);
  });

  test('counts the matching members of all pages', async ({ owner, store }) => {
    const response = await owner.get('/members', { store: store.id, limit: 1 });

    expect(response.body.totalCount).toBe(2);
  });

  test.for([
    [' SHAH ', ['Priya Shah']],
    ['reyes maya', ['Maya Reyes']],
    ['jose', ["José O'Brien"]],
    ['O’Brien', ["José O'Brien"]],
    ['J_OB@Shop', ["José O'Brien"]],
    ['_', ["José O'Brien"]],
    ['%', []],
    ['\\', []],
  ])('matches search "%s" to %j', async ([search, expectedNames], { organisation, owner }) => {
    await createTestMember(organisation, {
      displayName: "José O'Brien",
      email: 'j_ob@shop.example',
    });

    expect(await fetchNames(owner, { search })).toEqual(expectedNames);
  });

  test.for([
    ['invited', ['Tom Okafor']],
    ['active', ['Olivia Hart', 'Priya Shah']],
    ['deactivated', ['Maya Reyes']],
  ])('filters by status %s', async ([status, expectedNames], { owner, employee }) => {
    await owner.post('/members', buildInvitation());
    await editMember(owner, employee, { active: false });

    expect(await fetchNames(owner, { status })).toEqual(expectedNames);
  });

  test('filters by role', async ({ owner }) => {
    expect(await fetchNames(owner, { role: 'manager' })).toEqual(['Priya Shah']);
  });

  test('filters by assigned store', async ({ owner, store }) => {
    expect(await fetchNames(owner, { store: store.id })).toEqual(['Maya Reyes', 'Priya Shah']);
  });
});
