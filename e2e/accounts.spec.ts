import { expect, signIn, test } from './fixtures';
import { button, field, tab, text } from './steps';

test('the first admin invites a coach, who is given the member who was waiting', async ({ server, open }) => {
  const member = await server.member();
  const memberPage = await open(member);
  await expect(text(memberPage, /matched with a coach as soon as one is free/)).toBeVisible();

  const admin = await open();
  await admin.goto(await server.firstAdminLink());
  await field(admin, 'E-mail').fill('admin@example.test');
  await field(admin, 'Password').fill('a long password');
  await button(admin, 'Create admin account').click();
  await field(admin, 'Name').fill('Ada Admin');
  await button(admin, 'Continue').click();
  await button(admin, 'Invite').click();
  await field(admin, 'E-mail').fill('coach@example.test');
  await button(admin.getByRole('dialog'), 'Invite').click();
  const link = await text(admin, /#token=/).innerText();
  await button(admin, 'Done').click();

  const coach = await open();
  await coach.goto(link);
  await button(coach, 'Continue').click();
  await field(coach, 'New password').fill('a long password');
  await expect(button(coach, 'Not now')).toBeHidden();
  await button(coach, 'Save password').click();
  await field(coach, 'Name').fill('Cora Coleman');
  await button(coach, 'Continue').click();
  await expect(button(coach, /Ann Archer/)).toBeVisible();
  await expect(button(admin, /Cora Coleman.*1 member/)).toBeVisible();
  await expect(text(memberPage, /Cora Coleman can set one for you/)).toBeVisible();
});

test('reassigning a member closes her page to the former coach at once', async ({ server, open }) => {
  const former = await server.coach();
  const member = await server.member();
  await server.coach({ name: 'Nia New' });
  const coach = await open(former);
  await coach.goto(`/app/members/${member.id}`);
  await expect(coach.getByRole('heading', { name: 'Ann Archer' })).toBeVisible();

  const admin = await open(await server.admin());
  await tab(admin, 'Members (1)').click();
  await button(admin, /Ann Archer/).click();
  await admin.getByRole('radio', { name: /Nia New/ }).click();
  await button(admin, 'Change coach').click();
  await expect(text(coach, /We could not find that/)).toBeVisible();
  await expect(coach.getByText('Ann Archer')).toHaveCount(0);
});

test('a forgotten password is reset by a link, and the screen does not claim that mail was sent', async ({
  server,
  open,
  page,
}) => {
  const member = await server.member();
  await page.goto('/app/sign-in');
  await button(page, 'Forgotten your password?').click();
  await field(page, 'E-mail').fill(member.email);
  await button(page, 'Get a link').click();
  await expect(text(page, /not set up for e-mail/)).toBeVisible();

  const { link } = await server.mailTo(member.email, /new password/);
  await page.goto(link);
  await expect(button(page, 'Open in the app')).toBeVisible();
  await button(page, 'Continue').click();
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save password').click();
  await expect(text(page, 'Hello, Ann')).toBeVisible();
  expect(page.url()).not.toContain('token');

  const other = await open();
  await other.goto(link);
  await button(other, 'Continue').click();
  await expect(other.getByRole('alert')).toContainText('expired or was already used');
  await button(other, 'Back to the app').click();
  await signIn(other, { email: member.email, password: 'a new password' });
  await expect(text(other, 'Hello, Ann')).toBeVisible();
});

test('a server that does not answer gives Retry, and keeps what was typed', async ({
  server,
  page,
  pageErrors,
}) => {
  pageErrors.allow(/ERR_TIMED_OUT/);
  const member = await server.member();
  await page.route('**/auth/login', (route) => route.abort('timedout'), { times: 1 });
  await page.goto('/app/sign-in');
  await field(page, 'E-mail').fill(member.email);
  await field(page, 'Password').fill(member.password);
  await button(page, 'Sign in').click();
  await button(page, 'Retry').click();
  await expect(text(page, 'Hello, Ann')).toBeVisible();
});

test('she can weigh in in stone, after choosing it in Settings', async ({ server, open }) => {
  const member = await server.member();
  const page = await open(member);
  await button(page, 'Settings').click();
  await button(page, 'Body weight: Kilograms').click();
  await page.getByRole('radio', { name: 'Stone and pounds' }).click();
  await expect(button(page, 'Body weight: Stone and pounds')).toBeVisible();
  await page.goBack();

  await button(page, /Weigh in/).click();
  await field(page, 'Weight, stone').fill('12');
  await field(page, 'Weight, pounds').fill('2');
  await button(page, 'Save').click();
  await expect(text(page, 'Is that right?')).toBeVisible();
  await field(page, 'Weight, stone').fill('14');
  await button(page, 'Save').click();
  await expect(button(page, /Weigh in/)).toContainText('14 st 2 lb');
});

test('going back a step in onboarding keeps what she had typed', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Get started').click();
  await field(page, 'E-mail').fill('new@example.test');
  await field(page, 'Password').fill('a long password');
  await button(page, 'Create account').click();
  await page.getByRole('radio', { name: /^Kilograms/ }).click();
  await button(page, 'Next').click();
  await field(page, 'Name').fill('Ann Archer');
  await page.goBack();
  await button(page, 'Next').click();
  await expect(field(page, 'Name')).toHaveValue('Ann Archer');
});
