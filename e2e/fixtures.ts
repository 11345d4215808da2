import { setTimeout } from 'node:timers/promises';
import { test as base, expect } from '@playwright/test';
import { DateTime } from 'luxon';
import { launchServer } from './server';

export { expect };

/** Airplane mode, for every tab of the page's browser. */
export const setOffline = (page, offline) => page.context().setOffline(offline);

// Chromium logs every failed request. A refusal by the API, or being offline, is the app's to handle.
const EXPECTED = [/status of 4\d\d .* at http:\/\/[^/]+\/(?!app\/)/, /net::ERR_INTERNET_DISCONNECTED/];

export async function signIn(page, { email, password }) {
  await page.goto('/app/sign-in');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  const button = page.getByRole('button', { name: 'Sign in', exact: true });
  await button.click();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}

/** Most tests are about something else, and close a celebration as she would. */
function closeCelebrations(page) {
  const dialog = page.getByRole('dialog', { name: /^You earned/ });
  return page.addLocatorHandler(dialog, () => dialog.getByRole('button', { name: 'Lovely' }).click());
}

/** Otherwise a reminder bar would come and go with the time of day. */
function allowNotifications(context) {
  return context.addInitScript(() => {
    if (window.Notification) Object.defineProperty(Notification, 'permission', { value: 'granted' });
  });
}

/** Tests read the real clock, and expect the date to hold while they run. */
async function waitOutMidnight(testInfo) {
  const left = DateTime.now().setZone('Europe/London').endOf('day').diffNow();
  if (left.as('minutes') > 3) return;
  testInfo.setTimeout(testInfo.timeout + left.toMillis());
  await setTimeout(left.toMillis() + 1000);
}

export const test = base.extend({
  /** `test.use({ celebrations: 'stay' })` leaves badge celebrations open. */
  celebrations: ['close', { option: true }],

  /** `test.use({ notifications: 'denied' })` lets reminders appear inside the app. */
  notifications: ['granted', { option: true }],

  /** `test.use({ serverCommand: 'demo' })` runs the demo instead. */
  serverCommand: ['start', { option: true }],

  async server({ serverCommand }, use, testInfo) {
    await waitOutMidnight(testInfo);
    const server = await launchServer(serverCommand);
    await use(server);
    await server.stop();
    expect(server.loggedErrors(), 'errors logged by the server').toEqual([]);
  },

  baseURL: ({ server }, use) => use(server.url),

  /** Any error in any page fails the test, unless the test has passed a pattern for it to `allow`. */
  async pageErrors({}, use) {
    const errors = [];
    const allowed = [...EXPECTED];
    await use({
      allow: (pattern) => allowed.push(pattern),
      watch(context) {
        context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));
        context.on('console', (message) => {
          if (message.type() === 'error') errors.push(`${message.text()} at ${message.location().url}`);
        });
      },
    });
    const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
    expect(unexpected, 'errors in the browser').toEqual([]);
  },

  async context({ context, pageErrors, notifications }, use) {
    pageErrors.watch(context);
    if (notifications === 'granted') await allowNotifications(context);
    await use(context);
  },

  async page({ page, celebrations }, use) {
    if (celebrations === 'close') await closeCelebrations(page);
    await use(page);
  },

  /** Opens a page in a browser of its own, signed in as `person` if one is given. */
  async open({ browser, baseURL, pageErrors, celebrations, notifications }, use) {
    const contexts = [];
    await use(async (person, contextOptions) => {
      const context = await browser.newContext({ baseURL, ...contextOptions });
      contexts.push(context);
      pageErrors.watch(context);
      if (notifications === 'granted') await allowNotifications(context);
      const page = await context.newPage();
      if (celebrations === 'close') await closeCelebrations(page);
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
