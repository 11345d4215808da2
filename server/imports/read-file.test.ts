import { FitEncoder } from 'fit-file-parser/encoder';
import { describe, expect, test } from 'vitest';
import { MAX_FILE_ACTIVITIES } from '@/domain/imports/files';
import { fitFile, lines, STRONG_HEADER, strongFile, TCX_RUN } from '@/test/imports';
import { readFile } from './read-file';

async function read(content, answers = {}) {
  const { format, findings } = await readFile(Buffer.from(content), answers, 'Europe/London');
  return {
    format,
    ids: findings.found.map(({ id }) => id),
    entries: findings.found.map(({ entry }) => entry),
    omitted: [...findings.omitted].sort(),
    skipped: findings.skipped.map(({ line, problem }) => [line, problem.code]),
  };
}
const refusal = (...call) =>
  read(...call).then(
    () => undefined,
    ({ problem }) => problem,
  );
const kg = (pounds) => expect.closeTo(pounds / 2.2046, 6);

describe('Strong', () => {
  const FILE = lines(
    STRONG_HEADER,
    '2027-01-04 07:00:30,"Full body, A",48m,Leg Press,W,40,12,0,0,,,',
    '2027-01-04 07:00:30,"Full body, A",48m,Leg Press,Rest Timer,0,0,0,60,,,',
    '2027-01-04 07:00:30,"Full body, A",48m,Leg Press,Note,,,,,"seat 4\nfeet high",,',
    '2027-01-04 07:00:30,"Full body, A",48m,Leg Press,D,90.5,0,0,0,,,',
    '2027-01-04 07:00:30,"Full body, A",48m,Leg Press,2,heavy,8,0,0,,,',
    '2027-01-06 07:10:00,Outside,9h 2m,Running,1,0,0,2,1260,,,',
  );

  test('asks for a unit, then reads sets, notes and distances, and drops a forgotten timer’s length', async () => {
    expect(await refusal(FILE)).toMatchObject({ code: 'needsUnit' });
    const { entries, skipped } = await read(FILE, { unit: 'lb' });
    expect(entries).toMatchObject([
      {
        title: 'Full body, A',
        seconds: 2880,
        sets: [
          { type: 'warmup', weightKg: kg(40), reps: 12 },
          { type: 'drop', weightKg: kg(90.5), reps: 0 },
        ],
        notes: [{ exercise: 'Leg Press', text: 'seat 4\nfeet high' }],
      },
      { seconds: 0, sets: [{ reps: null, distanceM: 3218.688, durationSec: 1260 }] },
    ]);
    expect(skipped).toEqual([[7, 'unreadableNumber']]);
  });

  test.each([
    ['55s', 55],
    ['35min', 2100],
    ['1小时13分钟', 4380],
    ['1:02:00', 3720],
  ])('reads a length of %s, under headers in any language', async (length, seconds) => {
    const header = 'Fecha,Rutina,Duración,Ejercicio,Serie,Peso,Reps.,Distancia,Segundos,Notas,Más notas,RPE';
    const file = lines(header, `2027-01-04 07:00:00,A,${length},Remo,FAILURE,12,9,0,0,,,`);
    expect(await read(file, { unit: 'kg' })).toMatchObject({
      format: 'strong',
      entries: [{ seconds, sets: [{ exercise: 'Remo', type: 'failure', weightKg: 12, reps: 9 }] }],
    });
  });

  test('skips the sets of one workout that are past the limit, and keeps the rest', async () => {
    const { entries, skipped } = await read(
      strongFile(...Array(601).fill(['2027-01-04 07:00', 'Row', 10, 5])),
    );
    expect([entries[0].sets.length, skipped]).toEqual([600, [[602, 'tooMany']]]);
  });

  test('a unit that the file states wins over hers', async () => {
    const old = lines(
      'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi',
      '2027-01-04 07:00,A,Row,0,50,5,',
    );
    const mixed = lines(
      'Date;Exercise Name;Set Order;Weight;Weight Unit;Reps',
      '2027-01-04 07:00;Row;1;50,5;lbs;5',
    );
    expect((await read(old, { unit: 'kg' })).entries[0].sets[0].weightKg).toEqual(kg(50));
    expect((await read(mixed, { unit: 'kg' })).entries[0].sets[0].weightKg).toEqual(kg(50.5));
  });
});

test('Hevy is read in her language, across midnight', async () => {
  const file = lines(
    'title,start_time,end_time,exercise_title,set_type,weight_kg,reps,distance_miles,duration_seconds',
    'Soir,"3 févr. 2027, 23:40","4 févr. 2027, 00:20",Fente,dropset,7.5,10,,',
    'Soir,"3 févr. 2027, 23:40","4 févr. 2027, 00:20",Marche,normal,,,1,900',
  );
  expect((await read(file)).entries).toMatchObject([
    {
      start: '2027-02-03T23:40:00',
      seconds: 2400,
      sets: [{ type: 'drop', weightKg: 7.5 }, { distanceM: 1609.344 }],
    },
  ]);
});

test('Hevy is read with a month that is marked by a sign, and with a column for each unit', async () => {
  const file = lines(
    'start_time,exercise_title,weight_kg,weight_lbs,reps',
    '"5 2月 2027, 19:00",Row,,100,5',
    '2027年2月5日 19:00,Row,40,,5',
  );
  expect((await read(file)).entries).toMatchObject([
    { start: '2027-02-05T19:00:00', sets: [{ weightKg: kg(100) }, { weightKg: 40 }] },
  ]);
});

test('what a workout file holds beyond our logs is named, and only if it is there', async () => {
  const omittedFrom = async (...rows) => (await read(lines(...rows), { unit: 'kg' })).omitted;
  expect(await omittedFrom(STRONG_HEADER, '2027-01-04 07:00,A,1h,Row,1,9,9,0,0,Slow,,')).toEqual([]);
  expect(
    await omittedFrom(STRONG_HEADER, `2027-01-04 07:00,A,9h,Row,1,9,9,0,0,${'so '.repeat(200)},Tired,8`),
  ).toEqual([...['longNotes', 'longTimers', 'rpe', 'workoutNotes']]);
  expect(
    await omittedFrom(
      'start_time,description,exercise_title,superset_id,weight_kg,reps,rpe',
      '2027-01-04 07:00,Tired,Row,0,9,9,7.5',
    ),
  ).toEqual(['rpe', 'supersets', 'workoutNotes']);
});

test('a load of "1,080" lb that a spreadsheet has formatted is not read as one pound', async () => {
  const file = lines(
    STRONG_HEADER,
    '2027-01-04 07:00,A,1h,Leg Press,1,"1,080",5,0,0,,,',
    '2027-01-04 07:00,A,1h,Curl,1,1.250,5,0,0,,,',
  );
  expect((await read(file, { unit: 'lb' })).entries[0].sets).toMatchObject([
    { weightKg: kg(1080) },
    { weightKg: kg(1.25) },
  ]);
});

test('a translated Strong header keeps its units, and is refused in another order', async () => {
  const row = '2027-01-04 07:00,A,1h,Marche,1,10,0,500,0,,,';
  const start = 'Date,Séance,Durée,Exercice,Série,Poids (kg),Réps,Distance (m),Secondes';
  expect((await read(lines(`${start},Notes,Remarques,RPE`, row))).entries[0].sets).toMatchObject([
    { weightKg: 10, distanceM: 500 },
  ]);
  expect(await refusal(lines(`${start},RPE,Notes,Remarques`, row))).toMatchObject({ code: 'unknownFormat' });
});

describe('weigh-ins', () => {
  const CLEAN = lines('Date,Weight (kg)', '2027-03-14 07:05,81.5', '2027-03-02 19:30,82');

  test.each([
    [
      'semicolons and decimal commas',
      'Datum;Gewicht (kg)\r\n14.03.2027 07:05;81,5\r\n02.03.2027 19:30;82,000\r\n',
    ],
    [
      'a mark, a title and empty rows',
      '\uFEFFMy weight\t\n\nWEIGHT_KG\tDATE\n\t\n81.5\t3/14/27 7:05 AM\n82\t3/2/27 7:30 pm',
    ],
    [
      'spelled dates',
      lines('Day,Time,Weight', '"Sunday, 14th March 2027",7:05,81.5 kg', '2027 Mar 2,19:30,82kg'),
    ],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    [
      'Excel’s own code page',
      Buffer.from(
        'sep=;\nDatum;Gewicht (kg);Größe\n14. März 2027 07:05;81,5\n2. März 2027 19:30;82',
        'latin1',
      ),
    ],
    ['spreadsheet day numbers', lines('Date,kg', '46460.295139,81.5', '46448.8125,82')],
    [
      'dates as headings',
      lines('Time,Weight', '" Mar 14, 2027",', '7:05 AM,81.5 kg', '" Mar 2, 2027",', '7:30 PM,82 kg'),
    ],
  ])('with %s are the same as clean ones', async (_name, file) => {
    expect(await read(file)).toEqual(await read(CLEAN));
  });

  test('ask for a date order only when the file leaves it open', async () => {
    const open = lines('Date,kg', '05/03/2027,80');
    expect(await refusal(open)).toMatchObject({ code: 'needsDateOrder' });
    expect((await read(open, { dateOrder: 'mdy' })).entries[0].at).toMatch(/^2027-05-03/);
    expect((await read(`${open}19/03/2027,79`, { dateOrder: 'mdy' })).entries[0].at).toMatch(/^2027-03-05/);
    expect(await refusal(`${open}19/03/2027,79\n03/20/2027,79`)).toMatchObject({ code: 'needsDateOrder' });
    expect(await refusal(lines('Date,kg', '03/03/2027,80'))).toBeUndefined();
  });

  test('have their date order settled by any row, however far down', async () => {
    const file = `${lines('Date,kg', ...Array(3000).fill('05/03/2027,80'))}03/19/2027,79`;
    expect((await read(file)).entries[0].at).toMatch(/^2027-05-03/);
  });

  test('in stone are read, unless pounds and a fraction cannot be told apart', async () => {
    const file = lines('Date,Weight (st)', '2027-03-01,14 st 2 lb', '2027-03-02,14:2', '2027-03-03,14.2');
    expect(await read(file)).toMatchObject({
      entries: [{ weightKg: kg(198) }, { weightKg: kg(198) }],
      skipped: [[4, 'unclearStone']],
    });
  });

  test.each(['Weight (st),Weight (lb)', 'Stone,Pounds', 'Weight (st),lbs'])(
    'under %s add the pounds to the stone',
    async (titles) => {
      const rows = ['14,2.5', '14,', '14.1,198', '14.5,2', ',2'].map(
        (cells, day) => `2027-03-0${day + 1},${cells}`,
      );
      expect(await read(lines(`Date,${titles}`, ...rows))).toMatchObject({
        entries: [{ weightKg: kg(198.5) }, { weightKg: kg(196) }, { weightKg: kg(198) }],
        skipped: [
          [5, 'unreadableNumber'],
          [6, 'unreadableNumber'],
        ],
      });
    },
  );

  test('do not lose their decimals to the next column', async () => {
    const file = lines('Date,Weight (kg),BMI,Note', '2027-03-01,91,2,,', '2027-03-02,91,30,');
    expect(await read(file)).toMatchObject({ entries: [{ weightKg: 91 }], skipped: [[2, 'extraCells']] });
  });

  test('that cannot be read are reported by line, never guessed', async () => {
    const rows = [
      '2027-02-30,80',
      '2027-03-01,80,5',
      '2027-03-02,0',
      ',80',
      '2027-03-03,8o',
      '2027-03-04 25:00,80',
    ];
    const file = lines('Date,Weight (kg)', ...rows, 'Date,Calories', '2027-03-01,200');
    expect(await read(file)).toMatchObject({
      entries: [],
      skipped: [
        [2, 'unreadableDate'],
        [3, 'extraCells'],
        [4, 'notMeasured'],
        [5, 'required'],
        [6, 'unreadableNumber'],
        [7, 'unreadableDate'],
        [8, 'anotherTable'],
      ],
    });
  });
});

describe('meals', () => {
  test('from Cronometer keep identical rows apart, and unknown macros unknown', async () => {
    const row = '2027-04-01,Lunch,Apple,1 medium,95,21,25,';
    const { ids, entries } = await read(
      lines('Day,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g),Fat (g)', row, row),
    );
    expect(new Set(ids).size).toBe(2);
    expect(entries[0]).toMatchObject({
      slot: 'lunch',
      name: 'Apple',
      portion: '1 medium',
      carbsG: 25,
      fatG: null,
    });
  });

  test('leave out a day’s total, and say that notes are left out', async () => {
    const file = lines('Date,Meal,Calories,Note', '2027-04-01,Lunch,400,Ate out', '2027-04-01,TOTAL,400,');
    expect(await read(file)).toMatchObject({
      entries: [{ kcal: 400 }],
      skipped: [[3, 'totalRow']],
      omitted: ['mealNotes'],
    });
  });

  test('from MyFitnessPal read "1,200" by the file’s other numbers, or not at all', async () => {
    const file = (fat) => lines('Date;Meal;Calories;Fat (g)', `1/31/2027;Elevenses;1,200;${fat}`);
    expect((await read(file('9.5'))).entries).toMatchObject([
      { slot: 'snack', name: 'Elevenses', kcal: 1200 },
    ]);
    expect((await read(file('9,5'))).entries).toMatchObject([{ kcal: 1.2, fatG: 9.5 }]);
    expect((await read(file('9'))).skipped).toEqual([[2, 'unclearNumber']]);
  });
});

test('a TCX activity is the sum of its laps', async () => {
  expect((await read(`  ${TCX_RUN}`)).entries).toMatchObject([
    { title: 'Run', start: '2027-05-08T06:00:00.000Z', seconds: 1500, distanceM: 3500, caloriesKcal: 260 },
  ]);
});

const WALK = { start: '2027-05-08T06:00:00.000Z', seconds: 1800, metres: 2400 };

test('a FIT activity is its session', async () => {
  const ride = { start: '2027-05-08T07:00:00.000Z', seconds: 600, sport: 2, kcal: 90 };
  expect((await read(fitFile(WALK, ride))).entries).toMatchObject([
    { title: 'Walk', start: WALK.start, seconds: 1800, distanceM: 2400, caloriesKcal: undefined },
    { title: 'Ride', caloriesKcal: 90 },
  ]);
});

/** A FIT file of these records, with the short header that older watches write. */
function fitOf(...records) {
  const data = Buffer.from(records.flat());
  const file = Buffer.concat([Buffer.from('\x0c\x10\0\0size.FIT'), data, Buffer.alloc(2)]);
  file.writeUInt32LE(data.length, 4);
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, -2)), file.length - 2);
  return file;
}

test('FIT files that are chained, or padded, are read to the last', async () => {
  const chain = [fitFile(WALK), fitFile(), fitFile({ ...WALK, seconds: 60 }), Buffer.alloc(100)];
  expect((await read(Buffer.concat(chain))).entries).toMatchObject([{ seconds: 1800 }, { seconds: 60 }]);
});

test('FIT is read in either byte order, past compressed times, an app’s own fields and odd sizes', async () => {
  const file = fitOf(
    // Heart rates, the second with a compressed time.
    [0x41, 0, 0, 20, 0, 1, 3, 1, 2],
    [0x01, 120],
    [0xa5, 121],
    // A big-endian session: start, timer, calories of three bytes, and two bytes of an app's own.
    [0x60, 0, 1, 0, 18, 3, 2, 4, 0x86, 8, 4, 0x86, 11, 3, 0x84, 1, 0, 2, 0],
    [0x00, 0x46, 0, 0, 0, 0, 0, 0xea, 0x60, 1, 2, 3, 9, 9],
  );
  expect((await read(file)).entries).toMatchObject([
    { start: '2027-03-19T15:38:40.000Z', seconds: 60, caloriesKcal: undefined },
  ]);
});

const TCX = '<TrainingCenterDatabase>';

test.each([
  ['tooManyActivities', 'FIT', fitOf([0x40, 0, 0, 18, 0, 0], Array(MAX_FILE_ACTIVITIES + 1).fill(0))],
  ['tooManyActivities', 'TCX', TCX + '<Activity/>'.repeat(MAX_FILE_ACTIVITIES + 1)],
  ['brokenXml', 'deep tags', TCX_RUN.replace('<Id>', `${'<a>'.repeat(40)}${'</a>'.repeat(40)}<Id>`)],
  ['brokenXml', 'a long text', TCX_RUN.replace('<Id>', `<Id>${'&lt;'.repeat(100_000)}`)],
  ['rowTooLong', 'empty cells', lines('Date,kg', `2027-01-01,80${','.repeat(100_000)}`)],
])('what could fill our memory is refused as %s: %s', async (code, _, content) => {
  expect(await refusal(content)).toMatchObject({ code, field: 'file' });
});

test.each([
  ['fileDamaged', fitOf([0x03])],
  ['fileDamaged', fitOf([0x40, 0, 0, 18, 0, 1, 2, 4, 0x86], [0x00, 1])],
  ['fileDamaged', fitFile(WALK).with(-4, 77)],
  ['fileEmpty', ''],
  ['fileEmpty', 'Date,Weight (kg)\n'],
  ['fileZipped', 'PK\x03\x04'],
  ['fileZipped', Buffer.from('1f8b0800', 'hex')],
  ['fileNotUtf8', Buffer.from(strongFile(['2027-01-04 07:00', 'Développé', 10, 5]), 'latin1')],
  ['noActivity', fitFile()],
  ['fileDamaged', fitFile(WALK).slice(0, -5)],
  ['brokenXml', TCX_RUN.slice(0, -40)],
  ['unclosedQuote', lines('Date,kg,Note', '2027-01-01,80,"oops', '2027-01-02,80,')],
  ['unknownFormat', 'Dear diary'],
  ['unknownFormat', lines('Date,Exercise,Weight (kg),Reps', '2027-01-01,Squat,80,5')],
  ['unknownFormat', lines('Datum,Gewicht,Wiederh.', '2027-01-01,80,5')],
  ['severalPeople', lines('Date,User,kg', '2027-01-01,Ann,80', '2027-01-01,Bob,95')],
])('a file is refused as %s', async (code, content) => {
  expect(await refusal(content)).toMatchObject({ code, field: 'file' });
});
