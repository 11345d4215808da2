import { plainPicture } from '../test/photos';
import { expect, test } from './fixtures';
import { button, field, londonDate, mainTab, tab, text } from './steps';

const MARKUP = '<img src=x onerror=alert(1)> <b>{{name}}</b>';

test('a post with a photo stays text, and is liked, answered, reported and hidden', async ({
  server,
  open,
}) => {
  const people = [
    await server.admin(),
    await server.member({ name: '<i>Ann</i>' }),
    await server.member({ name: 'Bea' }),
  ];
  const [admin, ann, bea] = await Promise.all(people.map((person) => open(person)));
  await mainTab(admin, 'Communities').click();
  await button(admin, 'Create a community').click();
  await field(admin, 'Name').fill('Walkers');
  await button(admin, 'Save').click();
  for (const page of [ann, bea]) {
    await page.goto('/app/coach?view=communities');
    await button(page, 'Join: Walkers').click();
    await expect(text(page, 'Your communities')).toBeVisible();
    await button(page, /^Walkers/).click();
  }

  await button(ann, 'Write a post').click();
  await button(ann, 'Post').click();
  await expect(text(ann, 'Write something, or add a photo.')).toBeVisible();
  await field(ann, 'Your post').fill(MARKUP);
  await button(ann, 'Add a photo').click();
  const chooser = ann.waitForEvent('filechooser');
  await button(ann, 'Library').click();
  await (
    await chooser
  ).setFiles({ name: 'hill.png', mimeType: 'image/png', buffer: await plainPicture().png().toBuffer() });
  await expect(button(ann, 'Remove photo')).toBeVisible();
  await button(ann, 'Post').click();

  await expect(text(bea, MARKUP)).toBeVisible();
  await expect(text(bea, '<i>Ann</i>')).toBeVisible();
  await expect(button(bea, /photo/i).locator('img')).toBeVisible();
  await bea.getByRole('checkbox', { name: /^Like/ }).click();
  await button(bea, /^Comments/).click();
  await field(bea, 'Add a comment').fill('<script>Lovely</script>');
  await button(bea, 'Send').click();
  await expect(text(bea, '<script>Lovely</script>')).toBeVisible();
  await expect(field(bea, 'Add a comment')).toHaveValue('');
  await button(bea, 'Back').click();
  await expect(button(bea, 'Comments, 1 so far')).toBeVisible();
  await expect(bea.getByRole('checkbox', { name: 'Like, 1 so far' })).toBeChecked();

  await button(bea, 'Report').click();
  await bea.getByRole('radio', { name: 'Spam or advertising' }).click();
  await button(bea.getByRole('dialog'), 'Report').click();
  await tab(admin, 'Reported (1)').click();
  await button(admin, 'Hide').click();
  await expect(text(bea, 'No posts yet')).toBeVisible();
  await expect(text(ann, 'Hidden from other members')).toBeVisible();
});

test('a coach opens weekly slots, which a member abroad books in her own time and cancels', async ({
  server,
  open,
}) => {
  const coach = await open(await server.coach(), { timezoneId: 'UTC' });
  await mainTab(coach, 'Schedule').click();
  await tab(coach, 'Slots').click();
  await button(coach, 'Open a slot').click();
  await field(coach, 'Date').fill(londonDate(3));
  await field(coach, 'Start time').fill('9am');
  await field(coach, 'Repeat weekly for').fill('2');
  await button(coach, 'Save').click();
  await expect(text(coach, '09:00–09:30')).toHaveCount(2);

  const member = await open(await server.member(), { timezoneId: 'Asia/Tokyo' });
  await mainTab(member, 'Coach').click();
  await tab(member, 'Sessions').click();
  await button(member, /^Book: .*18:00–18:30/)
    .first()
    .click();
  await button(member, 'Book').click();
  await expect(button(member, /^Join/)).toBeDisabled();
  await expect(text(coach, 'Booked')).toBeVisible();
  await button(member, /^Cancel session: /).click();
  await button(member, 'Cancel session').click();
  await expect(button(member, /^Book: /)).toHaveCount(2);
  const news = coach.getByRole('status').filter({ hasText: 'Session with Ann Archer is cancelled' });
  await expect(news).toContainText('09:00–09:30');
  await button(coach, 'View').click();
  await expect(text(coach, 'Cancelled')).toBeVisible();
  await expect(news).toBeHidden();

  await tab(coach, 'Slots').click();
  await button(coach, /^Remove: /)
    .first()
    .click();
  await button(coach, /^This and 1 later week/).click();
  await expect(text(coach, 'No slots open')).toBeVisible();
  await expect(button(member, /^Book: /)).toHaveCount(0);
});
