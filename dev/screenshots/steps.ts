// A step is a function of the page and the fixtures. Each function here returns one.
import * as actions from '../../e2e/support/actions.ts';
import { createApiClient } from '../../server/tests/support/builders.ts';

/** Presses the first match, because a list repeats its names. */
export const pressButton = (name) => (page) =>
  page.getByRole('button', { name, exact: true }).first().click();

export const selectOption = (name) => (page) => page.getByRole('radio', { name }).first().click();

export const toggleCheckbox = (name) => (page) => page.getByRole('checkbox', { name }).click();

export const openTab = (name) => (page) => actions.openTab(page, name);

export const openPath = (path) => (page) => page.goto(path);

export const fillField = (name, value) => (page) => actions.fillField(page, name, value);

export const scanCode = (text) => (page) => actions.scanCode(page, text);

/** Scans one of the stub scanner's sample codes. */
export const scanSampleCode = (label) => async (page) => {
  await actions.pressButton(page, 'Simulate a scan');
  await actions.pressButton(page, label);
};

export const waitForText = (text) => (page) => actions.getVisibleText(page, text).first().waitFor();

export const closeSheet = () => async (page) => {
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 5, y: 5 } });
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
};

export const scrollDown = () => async (page) => {
  await page.mouse.move(160, 350);
  await page.mouse.wheel(0, 700);
};

export const setOffline = () => (page) => page.context().setOffline(true);

export const stallRequests =
  () =>
  (page, { server }) =>
    page.route(`${server.url}/**`, () => undefined);

export const failRequests =
  () =>
  (page, { server }) =>
    page.route(`${server.url}/**`, (route) => route.abort());

export const advanceClock =
  (minutes) =>
  (_page, { server }) =>
    server.timeSource.advanceClock(minutes * 60_000);

export const openResetLink =
  (email) =>
  async (page, { server, mailInbox }) => {
    await createApiClient(server).post('/auth/forgot', { email });
    const { token } = await mailInbox.receiveMail(email);
    await page.goto(`/set-password?token=${token}`);
  };
