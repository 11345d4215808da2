import { expect, test } from 'vitest';
import { SEEDS } from '@/test/fuzz/dice';
import { spoilBytes, spoilFit, spoilText } from '@/test/fuzz/files';
import { fuzzWorld } from '@/test/fuzz/world';
import { fitFile, lines, sendFile, STRONG_HEADER, TCX_RUN } from '@/test/imports';
import { locatedPhoto, plainPicture } from '@/test/photos';
import { upTo } from '@/test/records';
import { upload, videoFile } from '@/test/videos';

const EXPORTS = [
  lines(
    STRONG_HEADER,
    '2027-01-04 07:00:30,"Full body, A",48m,Leg Press,W,40,12,0,0,Seat 4,Good,7',
    '2027-01-04 07:00:30,"Full body, A",48m,Leg Press,1,90.5,8,0,0,,,',
    '2027-01-06 07:10:00,Outside,1h 2m,Running,1,0,0,2,1260,,,',
  ),
  lines(
    'title,start_time,end_time,exercise_title,set_type,weight_kg,reps,distance_miles,duration_seconds',
    'Soir,"3 févr. 2027, 23:40","4 févr. 2027, 00:20",Fente,dropset,7.5,10,,',
    'Soir,"3 févr. 2027, 23:40","4 févr. 2027, 00:20",Marche,normal,,,1,900',
  ),
  lines(
    'Day,Group,Food Name,Amount,Energy (kcal),Carbs (g),Fat (g)',
    '2027-03-14,Lunch,Soup,1 bowl,320.5,40,9',
    '2027-03-15,Dinner,Rice,90 g,400,80,2',
  ),
  lines('Date;Meal;Calories;Fat (g)', '1/31/2027;Breakfast;1,200;9.5', '2/1/2027;Lunch;640;20'),
  lines('Date,Time,Weight', '14.03.2027,7:05 AM,81.5 kg', '02.03.2027,19:30,82', '01.03.2027,08:00,12 st 9'),
  TCX_RUN,
];
const FIT = fitFile(
  { start: '2027-05-08T06:00:00Z', seconds: 1500, metres: 3500, kcal: 260 },
  { start: '2027-05-09T06:00:00Z', seconds: 600 },
);

test.each(SEEDS)('a damaged export is imported or refused (seed %i)', async (seed) => {
  const { server, member, dice, expectSound, expectReadable } = await fuzzWorld(seed);
  const files = upTo(20).flatMap(() => [
    ...EXPORTS.map((text) => Buffer.from(spoilText(dice, text))),
    spoilBytes(dice, dice.pick(EXPORTS)),
    spoilFit(dice, FIT),
  ]);
  const formats = new Set();
  for (const file of files) {
    const answers = dice.chance(80) && {
      unit: dice.pick(['kg', 'lb']),
      dateOrder: dice.pick(['dmy', 'mdy']),
    };
    const reply = await sendFile(server, member, file, { ...answers, preview: dice.chance(20) });
    expectSound(reply, file.toString('latin1'));
    if (reply.status === 200) formats.add(reply.body.format);
  }
  await expectReadable();
  expect(formats.size, 'formats that were not merely refused').toBeGreaterThan(4);
});

test.each(SEEDS)('a damaged photo or video is kept or refused (seed %i)', async (seed) => {
  const { server, coach, dice, expectSound } = await fuzzWorld(seed);
  const originals = [
    ...(await Promise.all([
      locatedPhoto(),
      plainPicture().png().toBuffer(),
      plainPicture().webp().toBuffer(),
    ])),
    ...['plain.mp4', 'index-last.mp4', 'fragmented.mp4', 'located.mov', 'vp9.webm'].map(videoFile),
  ];
  const statuses = new Set();
  for (const round of upTo(8)) {
    for (const [index, original] of originals.entries()) {
      const reply = await upload(server, coach, spoilBytes(dice, original));
      expectSound(reply, { round, index });
      statuses.add(reply.status);
    }
  }
  expect(statuses).toEqual(new Set([200, 400]));
});
