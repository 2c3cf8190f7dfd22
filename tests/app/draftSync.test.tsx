import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/server/src/domain/apiError';
import { calculateBackoffMs } from '@/utils/backoff';

import { setAppState } from '../support/appState';
import {
  backend,
  device,
  findButton,
  pressButton,
  pressControl,
  renderRoute,
} from '../support/appTest';
import { addDraft, readStoredDrafts } from '../support/drafts';

jest.mock('@/utils/backoff');

/** Longer than any wait in a test, so only an event can cause a retry. */
const LONG_BACKOFF_MS = 60_000;

beforeEach(() => calculateBackoffMs.mockReturnValue(50));

function findSubmissionToast(deliveryNumber) {
  return screen.findByText(`Delivery No. ${deliveryNumber} submitted`);
}

function listSubmittedIds() {
  return backend.getExchanges('submitDelivery').map(({ body }) => body.id);
}

/** Opens a queued draft whose first request fails with `fault`. */
async function openDeferredDraft(fault) {
  backend.faults.set('submitDelivery', fault);
  renderRoute(`/drafts/${addDraft({ status: 'queued' }).id}`, backend.employee);
  await screen.findByText(/we'll keep trying/);
  backend.faults.clear();
}

describe('draft queue', () => {
  test('sends queued drafts on start, oldest first', async () => {
    const drafts = [addDraft({ status: 'queued' }), addDraft({ status: 'queued' })];

    renderRoute('/my-deliveries', backend.employee);

    await findSubmissionToast(2);
    expect(listSubmittedIds()).toEqual(drafts.map(({ id }) => id));
  });

  test('sends a queued draft, but no unfinished one, when the connection returns', async () => {
    addDraft();
    const queuedDraft = addDraft({ status: 'queued' });
    device.setOnline(false);
    renderRoute('/', backend.employee);
    await screen.findByText('1 waiting to send · 1 unfinished');

    device.setOnline(true);

    await findSubmissionToast(1);
    expect(listSubmittedIds()).toEqual([queuedDraft.id]);
  });

  test('shows a queued draft read-only', async () => {
    device.setOnline(false);
    renderRoute(`/drafts/${addDraft({ status: 'queued' }).id}`, backend.employee);

    await screen.findByText('Oat milk 1 l');

    expect(screen.queryByRole('button', { name: /Oat milk 1 l/ })).toBeNull();
  });

  test('stores one delivery when a reply is lost and the request is retried', async () => {
    await openDeferredDraft({ disconnect: 'after' });

    await waitFor(() => expect(readStoredDrafts()).toEqual([]));

    expect(backend.state.deliveries).toHaveLength(1);
  });

  test('retries at once on returning to the foreground', async () => {
    calculateBackoffMs.mockReturnValue(LONG_BACKOFF_MS);
    await openDeferredDraft({ errorCode: 'SERVICE_UNAVAILABLE' });

    await setAppState('active');

    expect(await findSubmissionToast(1)).toBeOnTheScreen();
  });

  test('sends later drafts while the first keeps failing with a server error', async () => {
    const failingDraft = addDraft({ status: 'queued' });
    addDraft({ status: 'queued' });
    const { submitDelivery } = backend.handlers;
    backend.handlers.submitDelivery = (request) => {
      if (request.body.id === failingDraft.id) throw new ApiError('INTERNAL_ERROR', 'Stub failure');
      return submitDelivery(request);
    };

    renderRoute('/my-deliveries', backend.employee);

    await findSubmissionToast(1);
    expect(readStoredDrafts()).toMatchObject([{ id: failingDraft.id, status: 'queued' }]);
  });
});

describe('refused drafts', () => {
  test('submits two of three drafts and explains the one for an archived store', async () => {
    backend.otherStore.archived = true;
    addDraft({ status: 'queued', storeId: backend.otherStore.id });
    addDraft({ status: 'queued' });
    addDraft({ status: 'queued' });

    renderRoute('/my-deliveries', backend.employee);

    await findSubmissionToast(2);
    expect(screen.getByText(/This store is archived/)).toBeVisible();
  });

  test('submits a refused draft after its store is changed', async () => {
    backend.otherStore.archived = true;
    const { id } = addDraft({ status: 'queued', storeId: backend.otherStore.id });
    renderRoute(`/drafts/${id}`, backend.employee);

    await pressButton(/This store is archived/);
    await pressControl('radio', /High Street/);
    await pressButton('Submit 1 line');
    await pressButton('Submit');

    await findSubmissionToast(1);
    expect(backend.state.deliveries).toMatchObject([{ id, storeName: 'High Street' }]);
  });

  test('uses a new id when the user submits again after a conflict', async () => {
    backend.faults.set('submitDelivery', { errorCode: 'DELIVERY_CONFLICT' });
    const { id } = addDraft({ status: 'queued' });
    renderRoute(`/drafts/${id}`, backend.employee);
    await pressButton('Submit 1 line');
    backend.faults.clear();

    await pressButton('Submit');

    await findSubmissionToast(1);
    expect(backend.state.deliveries[0].id).not.toBe(id);
  });
});

describe('draft ownership', () => {
  test("does not send another member's queued draft", async () => {
    const employeeDraft = addDraft({ status: 'queued' });
    addDraft({ status: 'queued', memberId: backend.manager.id });

    renderRoute('/my-deliveries', backend.manager);

    await findSubmissionToast(1);
    expect(readStoredDrafts()).toEqual([employeeDraft]);
  });

  test("does not open another member's draft", async () => {
    renderRoute(`/drafts/${addDraft().id}`, backend.manager);

    expect(await screen.findByText("This draft isn't here")).toBeVisible();
  });

  test('keeps a draft queued when the server ends the auth session', async () => {
    addDraft({ status: 'queued' });
    backend.faults.set('submitDelivery', { errorCode: 'INVALID_TOKEN' });
    backend.faults.set('refreshAuthSession', { errorCode: 'INVALID_TOKEN' });

    renderRoute('/', backend.employee);

    await findButton('Sign in');
    expect(readStoredDrafts()).toMatchObject([{ status: 'queued' }]);
  });
});

test('warns of a queued draft before a sign-out', async () => {
  backend.faults.set('submitDelivery', { disconnect: 'before' });
  addDraft({ status: 'queued' });
  renderRoute('/settings', backend.employee);

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 delivery hasn't been sent/)).toBeOnTheScreen();
});
