import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/server/src/domain/apiError';
import { CsvFile } from '@/server/src/http/csvFile';

import {
  backend,
  device,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';

function addShiftOnDate(date, overrides = {}) {
  return backend.addShift({ clockIn: `${date}T09:00Z`, clockOut: `${date}T16:30Z`, ...overrides });
}

async function selectStore(name) {
  await pressButton('All stores');
  await pressControl('radio', name);
}

/** Passes the HTTP response of the attendance export to `sendReply`. */
function stubCsvReply(sendReply) {
  const { getAttendanceReport } = backend.handlers;
  const file = Object.assign(new CsvFile(), { sendTo: sendReply });
  backend.handlers.getAttendanceReport = (request) =>
    request.query.format ? file : getAttendanceReport(request);
}

describe('Reports', () => {
  test('totals the selected store and dates', async () => {
    addShiftOnDate('2026-10-27', { store: backend.otherStore, clockOut: '2026-10-27T11:05Z' });
    addShiftOnDate('2026-10-28');
    addShiftOnDate('2026-11-05', { store: backend.otherStore });
    renderRoute('/reports', backend.owner);

    await selectStore(/Riverside/);
    await pressButton('This week');
    await pressButton('Last week');

    expect(await screen.findByLabelText('Worked: 2h 05m')).toBeVisible();
  });

  test('lists only the unconfirmed shifts after a press on their total', async () => {
    addShiftOnDate('2026-11-04', { member: backend.manager, status: 'confirmed' });
    addShiftOnDate('2026-11-05');
    renderRoute('/reports', backend.owner);

    await pressButton('To confirm: 1');

    await screen.findByText('Maya Reyes');
    expect(screen.queryByText('Priya Shah')).toBeNull();
  });

  test('confirms a day for the selected store only', async () => {
    addShiftOnDate('2026-11-05');
    renderRoute('/reports', backend.manager);
    await selectStore(/High Street/);

    await pressButton('Confirm 1 shift');

    await screen.findByText('Shift confirmed');
    expect(backend.getExchanges('confirmDay')).toMatchObject([
      { body: { date: '2026-11-05', storeId: backend.store.id } },
    ]);
  });

  test('returns to all stores when the manager loses the selected store', async () => {
    const { manager, store } = backend;
    renderRoute('/reports', manager);
    await selectStore(/Riverside/);

    manager.storeIds = [store.id];
    backend.closeSockets();

    expect(await findButton('All stores')).toBeVisible();
  });

  test('keeps its store while another tab is open', async () => {
    renderRoute('/reports', backend.owner);
    await selectStore(/Riverside/);

    await pressControl('tab', 'Manage');
    await pressControl('tab', 'Reports');

    expect(await findButton('Riverside')).toBeVisible();
  });

  test('names who verified a delivery', async () => {
    backend.addDelivery({ status: 'verified', verifiedByName: 'Priya Shah' });
    renderRoute('/reports', backend.owner);

    await pressControl('radio', 'Deliveries');

    expect(await screen.findByText(/Verified by Priya Shah/)).toBeVisible();
  });
});

describe('Report export', () => {
  beforeEach(() => {
    addShiftOnDate('2026-11-05');
    renderRoute('/reports', backend.owner);
  });

  test('shares the downloaded bytes unchanged', async () => {
    await pressButton('Export CSV');

    await screen.findByText('1 row ready');
    const [bytes] = device.adapters.shareCsv.mock.lastCall;
    expect(Buffer.from(bytes).toString()).toBe(
      '\uFEFFworkDate,memberName,durationMinutes,status\r\n2026-11-05,Maya Reyes,450,closed\r\n',
    );
  });

  test('refreshes a rejected access token and repeats the download', async () => {
    const { getAttendanceReport } = backend.handlers;
    backend.handlers.getAttendanceReport = (request) => {
      const isRefreshed = backend.getExchanges('refreshAuthSession').length > 0;
      if (request.query.format && !isRefreshed) throw new ApiError('INVALID_TOKEN', 'Expired');
      return getAttendanceReport(request);
    };

    await pressButton('Export CSV');

    expect(await screen.findByText('1 row ready')).toBeVisible();
  });

  test('shares nothing when the connection closes in the middle of the file', async () => {
    stubCsvReply((response) => response.write('Name\r\nMaya\r\n', () => response.destroy()));

    await pressButton('Export CSV');

    await findButton('Retry');
    expect(device.adapters.shareCsv).not.toHaveBeenCalled();
  });

  test('reports a reply with too few records as an unfinished download', async () => {
    stubCsvReply((response) =>
      response.attachment('Report.csv').set('X-Row-Count', '2').end('Name\r\nMaya\r\n'),
    );

    await pressButton('Export CSV');

    expect(await screen.findByText(/The download didn't finish/)).toBeVisible();
  });

  test('completes a failed download on Retry', async () => {
    await screen.findByText('Maya Reyes');
    backend.faults.set('getAttendanceReport', { errorCode: 'INTERNAL_ERROR' });
    await pressButton('Export CSV');
    await screen.findByText(/Something went wrong on our side/);
    backend.faults.clear();

    await pressButton('Retry');

    expect(await screen.findByText('1 row ready')).toBeVisible();
  });

  test('closes the connection on Cancel', async () => {
    const sendReply = jest.fn((response) => response.write('x'.repeat(2500)));
    stubCsvReply(sendReply);
    await pressButton('Export CSV');
    await screen.findByText('3 KB');

    await pressButton('Cancel');

    await waitFor(() => expect(sendReply.mock.lastCall[0].destroyed).toBe(true), { timeout: 5000 });
  });

  test('shares the same file again after the share sheet has failed', async () => {
    device.adapters.shareCsv.mockRejectedValueOnce(new Error('No space left on device'));
    await pressButton('Export CSV');
    await screen.findByText(/Couldn't share the file/);

    await pressButton('Share file');

    const [firstCall, secondCall] = device.adapters.shareCsv.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });
});
