import { expect, test } from '../fixtures';
import { field, weighIn } from '../steps';

test('4. a weight of 400 kg is blocked with a range message', async ({ server, open }) => {
  const member = await server.member();
  const page = await open(member);
  await weighIn(page, '400');

  await expect(page.getByRole('alert')).toHaveText('Weight must be in the range 25–350 kg.');
  await expect(field(page, 'Weight')).toHaveValue('400');
  expect(await member.list('measurements')).toMatchObject([{ valueMetric: 90 }]);
});
