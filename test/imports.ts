import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

/** Uploads text or bytes as a file, and gives `{ status, body }`. */
export async function sendFile(server, member, content, options = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'export');
  for (const [name, value] of Object.entries(options)) form.append(name, String(value));
  const response = await fetch(`${server.url}/imports/files`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${member.accessToken}` },
    body: form,
  });
  return { status: response.status, body: await response.json() };
}

/** Gives the report, and throws on a refusal. */
export async function imported(...call) {
  const { status, body } = await sendFile(...call);
  if (status !== 200) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export const lines = (...rows) => `${rows.join('\n')}\n`;

export const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

/** Each set is `[start, exercise, weight, reps]`, in a workout of an hour. */
export const strongFile = (...sets) =>
  lines(
    STRONG_HEADER.replace('Weight', 'Weight (kg)'),
    ...sets.map(
      ([start, exercise, weight, reps]) => `${start},Gym,1h,${exercise},1,${weight},${reps},0,0,,,`,
    ),
  );

export function fitFile(...sessions) {
  const encoder = new FitEncoder();
  const field = (number, size, baseType, value) => ({ number, size, baseType, value });
  encoder.writeMessage(0, [field(0, 1, FitBaseType.Enum, 4)]);
  for (const { start, seconds, sport = 11, metres = 0, kcal = 0xffff } of sessions) {
    encoder.writeMessage(18, [
      field(2, 4, FitBaseType.Uint32, FitEncoder.toFitTimestamp(new Date(start))),
      field(5, 1, FitBaseType.Enum, sport),
      field(8, 4, FitBaseType.Uint32, seconds * 1000),
      field(9, 4, FitBaseType.Uint32, metres * 100),
      field(11, 2, FitBaseType.Uint16, kcal),
    ]);
  }
  return encoder.close();
}

const lap = (start, seconds, metres, kcal) => `      <Lap StartTime="${start}">
        <TotalTimeSeconds>${seconds}</TotalTimeSeconds>
        <DistanceMeters>${metres}</DistanceMeters>
        <Calories>${kcal}</Calories>
        <Track><Trackpoint><Time>${start}</Time><DistanceMeters>999</DistanceMeters></Trackpoint></Track>
      </Lap>`;

export const TCX_RUN = `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
  <Activities>
    <Activity Sport="Running">
      <Id>2027-05-08T06:00:00Z</Id>
${lap('2027-05-08T06:00:00Z', 600.4, 1500, 110)}
${lap('2027-05-08T06:10:00Z', 899.6, 2000, 150)}
    </Activity>
  </Activities>
</TrainingCenterDatabase>
`;
