import { expect, test } from '../fixtures';
import { button, weighIn } from '../steps';

test('3. 198 lb is stored as about 89.8 kg, and shown back as 198 lb', async ({ server, open }) => {
  const member = await server.member({ units: 'imperial', startWeightKg: 91 });
  const page = await open(member);
  await weighIn(page, '198');

  await expect
    .poll(() => member.list('measurements'))
    .toContainEqual(expect.objectContaining({ valueMetric: expect.closeTo(89.81, 2) }));
  await page.reload();
  await expect(button(page, /Weigh in/)).toContainText('198 lb');
});
