import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

import { signInMember, test } from './fixtures.ts';
import { ACCOUNT_FLOWS } from './flows/account.ts';
import { CLOCK_FLOWS } from './flows/clock.ts';
import { DELIVERY_FLOWS } from './flows/deliveries.ts';
import { FINANCE_FLOWS } from './flows/finance.ts';
import { LANGUAGE_FLOWS } from './flows/language.ts';
import { SHIFT_FLOWS } from './flows/shifts.ts';
import { STATE_FLOWS } from './flows/states.ts';
import { TEAM_FLOWS } from './flows/team.ts';
import { scaleText, setFontScale } from './textScaling.ts';
import { selectVariants } from './variants.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('output', import.meta.url));
const VARIANTS = selectVariants(process.env.VARIANTS);
/** Sheets and lists measure themselves over several frames, and no event marks the end. */
const LAYOUT_DELAY_MS = 250;

/**
 * A flow opens the app as `login`, with the other options of `openApp`. Each of its `scenes` lists
 * the steps that lead to it from the previous scene.
 */
const FLOWS = [
  ...ACCOUNT_FLOWS,
  ...CLOCK_FLOWS,
  ...SHIFT_FLOWS,
  ...DELIVERY_FLOWS,
  ...FINANCE_FLOWS,
  ...TEAM_FLOWS,
  ...STATE_FLOWS,
  ...LANGUAGE_FLOWS,
];

async function waitForContent(page) {
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
}

async function captureVariant(page, { viewport, colorScheme, fontScale }, path) {
  // An open sheet misses the change of insets that follows a resize, so the height is set a
  // second time, after the insets have settled.
  await page.setViewportSize({ ...viewport, height: viewport.height + 1 });
  await page.emulateMedia({ colorScheme });
  await page.evaluate(setFontScale, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.setViewportSize(viewport);
  await page.evaluate(scaleText, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path, style: '.preview-scan-toggle { display: none }' });
  await page.evaluate(setFontScale, 1);
}

for (const { login, scenes, ...appOptions } of FLOWS) {
  test(Object.keys(scenes).join(', '), async ({ server, mailInbox, openApp }, { project }) => {
    const page = await openApp(login && (await signInMember(server, login)), appOptions);
    await waitForContent(page);

    for (const [sceneName, steps] of Object.entries(scenes)) {
      for (const runStep of steps) await runStep(page, { server, mailInbox });
      await page.mouse.move(0, 0);
      if (!sceneName.endsWith('-loading')) await waitForContent(page);

      for (const variant of VARIANTS) {
        await captureVariant(
          page,
          { ...variant, viewport: appOptions.viewport ?? variant.viewport },
          `${OUTPUT_DIRECTORY}/${project.name}/${variant.name}/${sceneName}.png`,
        );
      }
    }
  });
}
