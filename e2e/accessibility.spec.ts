import AxeBuilder from '@axe-core/playwright';
import { expect, signIn, test } from './fixtures';
import { button, tab, text } from './steps';
import { demoIds, demoPerson, PATHS, settle, visit } from './tour';
import { TOURS } from './tour-stops';

test.use({ serverCommand: 'demo', celebrations: 'stay', reducedMotion: 'reduce' });

const LANDMARK_RULE = /^(landmark-|region$)/;

async function violationsOn(page, rules) {
  // Injecting axe takes longer than running it, so a page gets it once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const options = { resultTypes: ['violations'], runOnly: rules };
  const { violations } = await new AxeBuilder({ page, axeSource }).setLegacyMode().options(options).analyze();
  return violations
    .filter(({ id, impact }) => impact === 'serious' || impact === 'critical' || LANDMARK_RULE.test(id))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** Every rule in the theme on show. The other theme differs only in colour, so it is checked only for contrast. */
async function audit(page, where) {
  await settle(page);
  expect.soft(await violationsOn(page), where).toEqual([]);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const colorScheme = isDark ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await settle(page);
  expect.soft(await violationsOn(page, ['color-contrast']), `${where}, ${colorScheme}`).toEqual([]);
}

/** A visitor has no Settings, so the choice is put straight into the device's store. */
async function openInSystemTheme(open, person) {
  const page = await open(undefined, { colorScheme: 'light' });
  await page.goto('/app/');
  await expect(button(page, 'Get started')).toBeVisible();
  await page.evaluate(
    () =>
      new Promise((done) => {
        indexedDB.open('weight-loss-coaching').onsuccess = ({ target }) => {
          const saving = target.result.transaction('entries', 'readwrite');
          saving.objectStore('entries').put('system', 'theme');
          saving.oncomplete = () => done();
        };
      }),
  );
  await (person ? signIn(page, person) : page.reload());
  await expect(page.getByRole('heading').first()).toHaveCSS('color', 'rgb(33, 37, 41)');
  return page;
}

async function auditStop(page, stop) {
  const dialogs = page.getByRole('dialog');
  await visit(page, stop);
  await expect(text(page, /^We could not find that|^Something went wrong/), stop.screen).toHaveCount(0);
  await expect(dialogs, stop.screen).toHaveCount(0);
  await audit(page, stop.screen);
  for (const presses of stop.presses) {
    for (const name of [presses].flat()) {
      await button(page, name).or(tab(page, name)).first().click();
      await audit(page, `${stop.screen}, after ${name}`);
    }
    while (await dialogs.count()) {
      await page.keyboard.press('Escape');
      await settle(page);
    }
  }
}

test('axe finds nothing serious on any screen, for any role, in either theme', async ({ server, open }) => {
  test.setTimeout(8 * 60_000);
  const ids = await demoIds(server);
  const toured = Object.values(TOURS).flatMap((tour) => tour(ids).map(({ screen }) => screen));
  expect(Object.keys(PATHS).filter((screen) => !toured.includes(screen))).toEqual([]);

  // A celebration would cover her screens. Aisha's is checked below.
  const member = await demoPerson(server, 'margaret');
  const { items: badges } = await member.get('/badges');
  await member.sync(
    badges.map(({ id }) => ({ type: 'badgeSeen', id: `${member.id}:${id}:seen`, value: { badgeId: id } })),
  );
  const [coach, admin] = [await demoPerson(server, 'coach'), await demoPerson(server, 'admin')];
  const people = { newcomer: await server.newcomer(), member, coach, admin };

  for (const [role, tour] of Object.entries(TOURS)) {
    await test.step(role, async () => {
      const page = await openInSystemTheme(open, people[role]);
      for (const stop of tour(ids)) await auditStop(page, stop);
      await page.close();
    });
  }

  const page = await openInSystemTheme(open, await demoPerson(server, 'aisha'));
  await expect(page.getByRole('dialog', { name: /^You earned/ })).toBeVisible();
  await audit(page, 'A celebration');
});
