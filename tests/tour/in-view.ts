/** A screen's main action is its first primary button, unless its route is listed here. */
const MAIN_ACTIONS = {
  Welcome: ['Sign in', 'Create account'],
  CheckIn: ['Check in by location'],
  // Nobody may join without first passing the consent notice.
  Register: [],
  // It is a page to read.
  Profile: [],
};

/** Runs in the page. It waits a moment, since a form scrolls smoothly to its error. */
const comesIntoView = (element) =>
  new Promise((resolve) => {
    new IntersectionObserver(
      (entries) => entries.some((entry) => entry.intersectionRatio >= 0.99) && resolve(true),
      { threshold: 0.99 },
    ).observe(element);
    setTimeout(() => resolve(false), 2000);
  });

/** What a user must see without scrolling, and does not: the main action and the first error. */
export async function findOutOfView(page, route) {
  const sheet = page.locator('[aria-modal=true]').last();
  const isSheetOpen = (await sheet.count()) > 0;
  const onTop = (selector) =>
    (isSheetOpen ? sheet : page).locator(`${selector}:visible:not([aria-hidden=true] *)`);

  const firstError = await onTop('[data-testid=problem]').first().all();
  const named = isSheetOpen ? undefined : MAIN_ACTIONS[route];
  const mainActions =
    named?.map((name) => onTop('[role=button]').filter({ hasText: name })) ??
    (await onTop('[data-testid=primary-button]').first().all());

  const faults = [];
  for (const element of [...firstError, ...mainActions]) {
    if (!(await element.evaluate(comesIntoView)))
      faults.push(`"${await element.textContent()}" is out of view`);
  }
  return faults;
}
