import { expect, signIn, test } from './fixtures';
import { assignSquats, button, field, text } from './steps';

test.use({ notifications: 'denied' });

test('without permission a reminder appears inside the app, once, and opens what it is about', async ({
  server,
  open,
}) => {
  const member = await server.member();
  await member.save('habit', { name: 'Water', targetPerDay: 8 });
  const page = await open(member);
  await button(page, 'Settings').click();
  await button(page, /^Reminders/).click();
  await expect(text(page, /^Reminders appear only inside the app/)).toBeVisible();

  await field(page, 'Habit reminder').fill('teatime');
  await button(page, 'Save').click();
  await expect(text(page, 'Habit reminder must be a time, such as 18:30.')).toBeVisible();
  // From midnight and with no quiet hours, it is due whenever this test runs.
  await field(page, 'Habit reminder').fill('12am');
  await expect(text(page, /^Your habit reminder falls in quiet hours/)).toBeVisible();
  await field(page, 'Quiet until').fill('22:00');
  await button(page, 'Save').click();

  await expect(text(page, 'Your habits · How did today go?').last()).toBeVisible();
  await button(page, 'View').last().click();
  await expect(page).toHaveURL(/\/habits$/);
  await page.reload();
  await expect(button(page, /^Water/)).toBeVisible();
  await expect(text(page, /How did today go/)).toHaveCount(0);
});

test('with permission the browser announces tomorrow’s workout, and a click opens it', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await assignSquats(coach, member, { days: [1] });
  const page = await open();
  // Headless Chromium shows no notifications, and a reminder's timer is too long to wait for.
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.shown = Object.assign(this, { title, body, close() {} });
      }
    };
    const { setTimeout } = window;
    window.setTimeout = (task, ms, ...rest) => setTimeout(task, ms > 4 * 3600_000 ? 0 : ms, ...rest);
  });
  await signIn(page, member);
  await expect.poll(() => page.evaluate(() => window.shown?.title)).toBe('Workout at 18:00');
  await page.evaluate(() => window.shown.onclick());
  await expect(page).toHaveURL(/\/workouts\//);
  await expect(text(page, 'Legs 1').last()).toBeVisible();
});
