import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';
/** A server's settings, so that tests do not spend their time hashing. */
export const QUICK_HASHES = { PASSWORD_COST: '4' };

export const ONBOARDING = {
  name: 'Ann Archer',
  birthYear: 1975,
  sex: 'female',
  heightCm: 165,
  startWeightKg: 90,
  targetWeightKg: 80,
  units: 'metric',
  timeZone: 'Europe/London',
};

export const newEmail = (role = 'member') => `${role}-${randomUUID().slice(0, 8)}@example.test`;

/** Calls `server.url` over plain HTTP, as the holder of `tokens` or else anonymously. */
export function clientOf(server, tokens = {}) {
  const client = {
    ...tokens,
    id: tokens.userId,

    /** Gives `{ status, headers, body }`, whatever the status. A string is sent as it is. */
    async call(method, path, body, headers = {}) {
      const response = await fetch(server.url + path, {
        method,
        redirect: 'manual',
        headers: {
          'Content-Type': 'application/json',
          ...(client.accessToken && { Authorization: `Bearer ${client.accessToken}` }),
          ...headers,
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
      const isJson = response.headers.get('Content-Type')?.includes('json');
      const reply = await (isJson ? response.json() : response.text());
      return { status: response.status, headers: response.headers, body: reply };
    },

    /** Gives the body, and throws on a refusal. */
    async ok(method, path, body) {
      const reply = await client.call(method, path, body);
      if (reply.status >= 300)
        throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    },

    get: (path) => client.ok('GET', path),
    post: (path, body) => client.ok('POST', path, body),
    put: (path, body) => client.ok('PUT', path, body),

    /** Her own `workouts`, `measurements`, `meals`, `goals`, `badges` or `records`. */
    list: async (name) => (await client.get(`/members/me/${name}`)).items,

    /** Each write's `writeId`, `id` and `editedAt` may be left out. */
    sync: (writes = [], rest = {}) =>
      client.post('/sync', {
        version: 1,
        writes: writes.map((write) => ({
          writeId: randomUUID(),
          id: randomUUID(),
          editedAt: server.now(),
          ...write,
        })),
        ...rest,
      }),

    /** Sends one write, and gives its verdict. */
    write: async (type, value, rest = {}) => (await client.sync([{ type, value, ...rest }])).results[0],

    /** Sends one write that must be applied, and gives its row. */
    async save(type, value, rest) {
      const verdict = await client.write(type, value, rest);
      if (verdict.status !== 'applied') throw new Error(`${type}: ${JSON.stringify(verdict)}`);
      return verdict.row;
    },

    /** An access token lasts an hour, so call this after moving the clock further. */
    refresh: async () =>
      Object.assign(client, await client.post('/auth/refresh', { refreshToken: client.refreshToken })),
  };
  return client;
}

export async function signUp(server, email = newEmail()) {
  const tokens = await clientOf(server).post('/auth/signup', { email, password: PASSWORD });
  return clientOf(server, { ...tokens, email, password: PASSWORD });
}

/** Gives an expert or admin her name, as her first screen does. */
export async function introduce(staff, profile = {}) {
  await staff.put('/me/staff-profile', {
    name: 'Cora Coleman',
    specialty: 'personalTrainer',
    timeZone: ONBOARDING.timeZone,
    ...profile,
  });
  return staff;
}
