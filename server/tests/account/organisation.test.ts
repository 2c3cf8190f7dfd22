import { describe, expect } from 'vitest';

import { test } from '../support/apiTest.ts';

describe('PATCH /organisation', () => {
  test('changes the name that members see', async ({ owner, employee }) => {
    await owner.patch('/organisation', { name: ' Corner Shops ' });

    const response = await employee.get('/me');
    expect(response.body.organisation).toMatchObject({ name: 'Corner Shops', weekStartsOn: 1 });
  });

  test('changes the first day of the week to Sunday', async ({ owner }) => {
    const response = await owner.patch('/organisation', { weekStartsOn: 0 });

    expect(response.body).toMatchObject({ name: 'Corner & Co', weekStartsOn: 0 });
  });

  test.for([
    ['name', ''],
    ['weekStartsOn', 7],
  ])('refuses %s of %j', async ([path, value], { owner }) => {
    const response = await owner.patch('/organisation', { [path]: value });

    expect(response.body).toMatchObject({ code: 'VALIDATION_FAILED', errors: [{ path }] });
  });

  test('leaves other organisations unchanged', async ({ owner, otherBusiness }) => {
    await owner.patch('/organisation', { name: 'Corner Shops' });

    expect((await otherBusiness.owner.get('/me')).body.organisation.name).toBe('Bloom Bakery');
  });

  test.for(['manager', 'employee'])('returns FORBIDDEN for role %s', async (role, { business }) => {
    const response = await business[role].patch('/organisation', { name: 'Corner Shops' });

    expect(response.body.code).toBe('FORBIDDEN');
  });
});
