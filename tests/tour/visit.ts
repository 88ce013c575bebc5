import { findOutOfView } from './in-view.ts';
import { openApp } from './stage.ts';
import { GO_OFFLINE } from './stops.ts';

const CONTROLS =
  ':is(button, [role=button], [role=tab], [role=radio]):visible:not([aria-hidden=true] *)';
/** The app ignores a second tap in one place within this time. */
const DOUBLE_TAP_MS = 500;
const TALLEST_PICTURE = 1600;

/** A control whose whole name matches is preferred to one that only contains it. */
async function tap(page, name) {
  const controls = page.locator(CONTROLS);
  const labelled = controls.and(page.getByLabel(name, { exact: true }));
  const containing = controls.filter({ hasText: new RegExp(name.replace('?', '\\?')) });
  await labelled.or(containing).first().waitFor();
  const exact = labelled.or(controls.filter({ hasText: new RegExp(`^${name}$`) }));
  await ((await exact.count()) > 0 ? exact : containing).last().click();
}

async function settle(page, pauseMs = 200) {
  await page.waitForTimeout(pauseMs);
  await page.locator('[aria-label=Loading]:visible').first().waitFor({ state: 'detached' });
}

const findOverflow = () =>
  [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')].find(
    (text) => text.getBoundingClientRect().right > innerWidth + 1,
  )?.textContent;

const hiddenHeight = () =>
  Math.max(
    ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')]
      .filter((div) => getComputedStyle(div).overflowY === 'auto')
      .map((div) => div.scrollHeight - div.clientHeight),
    0,
  );

/** Goes to one stop on a fresh phone, saves its pictures, and gives what was wrong with it. */
export async function visit({ browser, appUrl }, signedIn, [name, ...steps]) {
  const context = await browser.newContext({
    viewport: { width: 360, height: 640 },
    timezoneId: 'Asia/Tokyo',
  });
  const page = await context.newPage();
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on(
    'console',
    (line) =>
      line.type() === 'error' &&
      !/ERR_INTERNET_DISCONNECTED|status of 4|BackHandler/.test(line.text()) &&
      faults.push(line.text()),
  );

  try {
    await openApp(page, appUrl, signedIn);
    await page.locator(CONTROLS).first().waitFor();
    await settle(page);
    for (const step of steps) {
      if (step === GO_OFFLINE) await context.setOffline(true);
      else if (typeof step === 'string') await tap(page, step);
      else
        for (const [label, text] of Object.entries(step))
          await page.getByRole('textbox', { name: label, exact: true }).fill(text);
      await settle(page, typeof step === 'string' ? DOUBLE_TAP_MS : undefined);
    }

    await settle(page);
    faults.push(...(await findOutOfView(page, name.split('.')[0])));
    await page.screenshot({ path: `screenshots/360/${name}.png` });
    // The narrow picture is made tall enough to show what would have to be scrolled to.
    await page.setViewportSize({ width: 320, height: 640 });
    await page.setViewportSize({
      width: 320,
      height: Math.min(640 + (await page.evaluate(hiddenHeight)), TALLEST_PICTURE),
    });
    await settle(page);
    await page.screenshot({ path: `screenshots/320/${name}.png` });

    const overflow = await page.evaluate(findOverflow);
    if (overflow) faults.push(`"${overflow}" runs off the screen`);
  } catch (error) {
    faults.push(error.message);
  }
  await context.close();
  return faults.map((fault) => `${name}: ${fault}`);
}
