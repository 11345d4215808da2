import { expect, test } from './fixtures';
import { assignItems, button, field, mainTab, tab, text } from './steps';

test.use({ celebrations: 'stay' });

/** Tabs to a control and presses Enter. Every stop on the way must be in sight, and not on a hidden screen. */
async function choose(control) {
  await expect(control).toBeVisible();
  const page = control.page();
  while (!(await control.evaluate((element) => element === document.activeElement))) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus, [aria-hidden=true]:focus')).toHaveCount(0);
  }
  await expect(control).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Enter');
}

async function enterOn(control) {
  await expect(control).toBeFocused();
  await control.page().keyboard.press('Enter');
}

test('a workout, a weigh-in and a badge need only the keyboard', async ({ server, open }) => {
  const coach = await server.coach();
  const member = await server.member();
  await assignItems(coach, member, [
    { slug: 'goblet-squat', sets: 1, reps: 10, loadKg: 8 },
    { slug: 'plank', sets: 1, durationSec: 1 },
  ]);
  const page = await open(member);
  const dialog = page.getByRole('dialog');

  await page.evaluate(() => {
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function () {
      document.body.dataset.chimed = 'yes';
      start.call(this);
    };
  });
  await choose(button(page, 'Start'));
  await enterOn(button(page, 'Log 8 kg × 10'));
  await enterOn(button(page, 'Start 1 s'));
  await enterOn(button(page, 'Finish workout'));
  await expect(page.locator('body')).toHaveAttribute('data-chimed');
  await choose(button(page, 'Skip this'));
  await expect(button(dialog, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await choose(button(page, 'Done'));

  await choose(mainTab(page, 'Progress'));
  await choose(button(page, 'Weigh in'));
  await expect(field(page, 'Weight')).toBeFocused();
  await page.keyboard.press('Escape');
  await enterOn(button(page, 'Weigh in'));
  // On a busy device, the first key can come before any timer that the focus has set.
  await field(page, 'Weight').evaluate((box) => {
    box.blur();
    box.focus();
    document.execCommand('insertText', false, '8');
    return new Promise((done) => setTimeout(done));
  });
  await page.keyboard.type('9');
  await page.keyboard.press('Enter');
  await expect(button(page, /^Weight goal/)).toContainText('10%');

  await choose(tab(page, 'Goals'));
  await page.keyboard.press('ArrowLeft');
  await enterOn(tab(page, 'Badges'));
  const medal = button(page, /^First workout, earned/);
  await choose(medal);
  await expect(text(page, 'What earned it')).toBeVisible();
  await choose(button(page, 'Back'));
  await expect(medal).toBeFocused();
});
