import { z } from 'zod';
import { addDays } from '@/domain/calendar';
import { upTo } from '../records';
import { TODAY } from '../server';

const WORDS = [
  'Walk',
  'kg',
  'Crème 🍅',
  "'; drop table account; --",
  '<b>%_\\',
  '{{max}} $t(common.save)',
  '=1+1',
  '__proto__',
  'constructor',
];
const FAR_DATES = ['1900-01-01', '1969-12-31', '2024-02-29', '2027-03-28', '2027-10-31', '2199-12-31'];
const ZONES = ['Europe/London', 'Pacific/Kiritimati', 'Etc/GMT+12', 'Asia/Kathmandu', 'utc', '+01:00'];

const HOSTILE = [
  ...[
    undefined,
    null,
    true,
    [],
    {},
    [null],
    [[]],
    { toString: 1 },
    { length: 1e9 },
    JSON.parse('{"__proto__":{"a":1}}'),
  ],
  ...[0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', '0', '1e21', 'NaN', 'me', '../..', '1:2', 'x'.repeat(5000), ...WORDS],
  ...[
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59-23:59',
    '24:00',
  ],
];

const described = new Map();
function describe(schema) {
  if (!described.has(schema))
    described.set(schema, z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
  return described.get(schema);
}

/** Makes values from zod schemas. `idFor` gives an id that a field of that name might hold. */
export function valueMaker(dice, idFor) {
  const { below, between, chance, pick } = dice;
  const date = () => (chance(15) ? pick(FAR_DATES) : addDays(TODAY, pick([0, 0, 1, -1, between(-40, 40)])));
  const time = () => pick(['00:00', '01:30', '07:00', '10:05', '23:59']);

  function string({ format, pattern, maxLength = 20 }, name) {
    if (format === 'uuid') return idFor(name);
    if (format === 'date') return date();
    if (format === 'date-time') return `${date()}T${time()}:00${pick(['Z', 'Z', '+14:00', '.123456-12:00'])}`;
    if (format === 'email') return `fuzz${below(5)}@example.test`;
    if (pattern && new RegExp(pattern).test('07:00')) return time();
    if (name === 'timeZone') return pick(ZONES);
    return chance(10)
      ? '語'.repeat(maxLength)
      : `${pick(WORDS)}${chance(50) ? below(1000) : ''}`.slice(0, maxLength);
  }

  function number({ type, minimum = -1e9, maximum = 1e9 }, name) {
    if (name === 'birthYear' && chance(80)) return between(1900, 2027);
    const low = Math.ceil(Math.max(minimum, Math.min(0, maximum)));
    const fraction = type === 'number' ? pick([0, 0, 0.1, 1e-9]) : 0;
    return chance(25)
      ? pick([minimum, maximum])
      : between(low, Math.min(maximum, low + pick([3, 30, 200]))) + fraction;
  }

  function make(node, name, root) {
    const choices = node.anyOf ?? node.oneOf;
    if (node.$ref) return make(root.$defs[node.$ref.split('/').at(-1)], name, root);
    if (choices) return make(pick(choices), name, root);
    if ('const' in node) return node.const;
    if (node.enum) return pick(node.enum);
    switch (node.type) {
      case 'object': {
        const eagerness = pick([10, 50, 90]);
        const fields = Object.entries(node.properties ?? {}).filter(
          ([key]) => node.required?.includes(key) || chance(eagerness),
        );
        return Object.fromEntries(fields.map(([key, field]) => [key, make(field, key, root)]));
      }
      case 'array':
        return upTo(Math.min((node.minItems ?? 0) + below(4), node.maxItems ?? 4)).map(() =>
          make(node.items, name, root),
        );
      case 'string':
        return string(node, name);
      case 'number':
      case 'integer':
        return number(node, name);
      case 'boolean':
        return chance(50);
      default:
        return node.type === 'null' ? null : pick(HOSTILE);
    }
  }

  /** Replaces one part, at any depth, with something hostile. */
  function spoil(value) {
    const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
    if (keys.length === 0 || chance(5)) return pick(HOSTILE);
    const key = pick(keys);
    return Object.assign(structuredClone(value), { [key]: spoil(value[key]) });
  }

  /** Nearly always passes the schema, since only then does it reach the code behind. */
  function valid(schema, tries = 20) {
    const value = make(describe(schema), '', describe(schema));
    return tries === 0 || schema.safeParse(value).success ? value : valid(schema, tries - 1);
  }

  return { valid, spoil, maybeSpoil: (value) => (chance(35) ? spoil(value) : value) };
}
