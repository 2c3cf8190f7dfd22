import { test as shiftTest } from '../shifts/fixtures.ts';

export const test = shiftTest.extend({
  /** Unless overridden, the employee requests a missed shift on 1 November from 09:00 to 18:00. */
  postRequest: ({ employee, store }, use) =>
    use(({ member = employee, ...overrides } = {}) =>
      member.post('/correction-requests', {
        storeId: store.id,
        clockIn: '2026-11-01T09:00',
        clockOut: '2026-11-01T18:00',
        reason: 'Stayed for stocktake',
        ...overrides,
      }),
    ),
  /** A pending request that extends the employee's 09:00 to 17:00 shift by one hour. */
  editRequest: async ({ insertShift, postRequest }, use) => {
    const shift = await insertShift();
    const response = await postRequest({ shiftId: shift.id });
    await use(response.body);
  },
});
