import { expect, test } from '../fixtures';
import { button, text } from '../steps';

test('11. with the camera denied, Add photo → Camera shows a prompt with a link to settings', async ({
  server,
  open,
}) => {
  // Granting one permission makes the browser deny all the others.
  const page = await open(await server.member(), { permissions: ['geolocation'] });
  await page.goto('/app/photos');
  await button(page, 'Add photo').click();
  await button(page, 'Camera').click();

  await expect(page.getByRole('alert')).toContainText('The camera is switched off for this app');
  await button(page, 'Open settings').click();
  await expect(text(page, /Site settings/)).toBeVisible();
});
