import { screen } from '@testing-library/react-native';

import { backend, device, findButton, pressButton, renderRoute } from '../support/appTest';

describe('Not Found', () => {
  test('explains a link that matches no screen', async () => {
    renderRoute('/no-such-screen');

    expect(await screen.findByText('Page not found')).toBeVisible();
  });

  test("navigates to the member's start screen", async () => {
    renderRoute('/no-such-screen', backend.employee);

    await pressButton('Go to the start');

    expect(await findButton('Scan to clock in')).toBeVisible();
  });
});

describe('Error boundary', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    device.adapters.getCameraPermission.mockImplementation(() => {
      throw new Error('The camera module is unavailable');
    });
    renderRoute('/scan', backend.employee);
  });

  afterEach(() => console.error.mockRestore());

  test('replaces a screen that throws while rendering', async () => {
    expect(await screen.findByText('Something went wrong')).toBeVisible();
  });

  test('returns to the signed-in app on Retry', async () => {
    await screen.findByText('Something went wrong');
    device.adapters.getCameraPermission.mockReturnValue('granted');

    await pressButton('Retry');

    expect(await findButton('Scan to clock in')).toBeVisible();
  });
});
