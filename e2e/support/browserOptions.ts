import which from 'which';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const BROWSER_OPTIONS = {
  launchOptions: { executablePath: findChromium() },
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  // A zone far from the stores' zones exposes code that converts through the phone's zone.
  timezoneId: 'America/Los_Angeles',
  actionTimeout: 30_000,
  screenshot: 'only-on-failure',
};
