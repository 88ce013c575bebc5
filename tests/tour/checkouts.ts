import { PROCESSOR_LABELS } from '@townbell/contract/donations';
import { LOGINS } from '@townbell/dev/demo/logins';
import { register } from '@townbell/dev/server/caller';
import { openApp } from './stage.ts';

// Each button of a checkout page, with what the page and the app must then show. The donor is new,
// and so starts with the 2 points of a first visit.
const OUTCOMES = {
  Pay: { onPage: 'Back to the app', inApp: 'Success', points: 7 },
  Decline: { onPage: 'The payment was declined.', inApp: 'Failed', points: 2 },
  Close: { onPage: 'Back to the app', inApp: 'Pending', points: 2 },
};

export const CHECKOUTS = Object.values(PROCESSOR_LABELS).flatMap((processor) =>
  Object.keys(OUTCOMES).map((choice) => ({
    name: `Checkout.${processor}.${choice}`,
    processor,
    choice,
  })),
);

let donors = 0;

async function newDonor(serverUrl) {
  donors += 1;
  const details = {
    ...LOGINS.volunteer,
    phone: `+234800000080${donors}`,
    email: `donor${donors}@example.com`,
  };
  const donor = await register(serverUrl, details, '24/11/01/002');
  return { ...donor.tokens, user: (await donor.get('/me')).body };
}

async function donate(app, { name, processor, choice }) {
  const { onPage, inApp, points } = OUTCOMES[choice];
  const press = (role, label) => app.getByRole(role, { name: label, exact: true }).click();
  await press('button', 'Donate');
  await press('radio', '₦5,000');
  await press('radio', processor);
  const [checkout] = await Promise.all([app.waitForEvent('popup'), press('button', 'Pay ₦5,000')]);

  await checkout.getByText(`Stand-in for ${processor}`).waitFor();
  await checkout.screenshot({ path: `screenshots/360/Checkout.${processor}.png` });
  await checkout.getByRole('link', { name: choice }).click();
  await checkout.getByText(onPage).waitFor();
  await checkout.close();

  // A donation starts as pending, so that counts only once the app has asked again.
  if (choice === 'Close') await app.waitForResponse(/\/donations\/don-/);
  await app.getByText(inApp, { exact: true }).waitFor();
  await app.screenshot({ path: `screenshots/360/${name}.png` });
  await press('button', 'Back');
  await app.getByLabel(`${points} points`, { exact: true }).waitFor();
}

/** Gives ₦5,000 through a stand-in processor's own page, and gives what went wrong. */
export async function tryCheckout({ browser, appUrl, serverUrl }, checkout) {
  const context = await browser.newContext({ viewport: { width: 360, height: 640 } });
  try {
    const app = await context.newPage();
    await openApp(app, appUrl, await newDonor(serverUrl));
    await donate(app, checkout);
    return [];
  } catch (error) {
    return [`${checkout.name}: ${error.message}`];
  } finally {
    await context.close();
  }
}
