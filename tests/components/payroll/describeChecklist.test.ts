import { describeChecklist } from '@/components/payroll/describeChecklist';

describe('describeChecklist', () => {
  test('links each item to the screen that resolves it', () => {
    const shift = {
      memberName: 'Maya Reyes',
      workDate: '2026-10-27',
      clockIn: '2026-10-27T09:00:00+00:00',
      clockOut: '2026-10-27T16:30:00+00:00',
      durationMinutes: 450,
    };

    const items = describeChecklist({
      openShifts: [{ ...shift, id: 'open', clockOut: null }],
      attentionShifts: [{ ...shift, id: 'long' }],
      pendingRequests: [{ ...shift, id: 'request' }],
      zeroRateMembers: [{ ...shift, memberId: 'member', firstWorkDate: '2026-10-27' }],
    });

    expect(items.map(({ href }) => href)).toEqual([
      '/shifts/long',
      '/corrections/request',
      '/team/member?rateFrom=2026-10-27',
      '/shifts/open',
    ]);
  });
});
