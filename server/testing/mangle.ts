import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { SeededRandom } from './seededRandom';

type Schema = z.core.JSONSchema.JSONSchema;

const TEXTS = [
  '',
  ' ',
  'Hello',
  '\0',
  'a\0b',
  '\uD800',
  '😀'.repeat(600),
  "'; drop table users; --",
  '<script>',
  '%',
  '../..',
  '__proto__',
  '1_\0',
  '9'.repeat(40),
  '99999999999999_x',
  '2027-02-30',
  '1990-01-01',
  'UTC',
];
const NUMBERS = [0, 1, 5, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308];
const ODDITIES = [
  null,
  true,
  [],
  [[]],
  {},
  { toString: 1 },
  { length: 1e9 },
  JSON.parse('{"__proto__":{"role":"moderator"}}'),
  ...TEXTS,
  ...NUMBERS,
];

/** A value that mostly fits a schema, so that it gets past some checks, and is wrong somewhere. */
export function mangled(schema: z.ZodType, random: SeededRandom, knownIds: string[]): unknown {
  const make = (part: Schema): unknown => {
    if (random.chance(12)) return random.pick(ODDITIES);
    const choices = part.anyOf ?? part.oneOf;
    if (choices) return make(random.pick(choices));
    if (part.enum) return random.pick(part.enum);
    switch (part.type) {
      case 'object': {
        const fields = Object.entries(part.properties ?? {}).filter(([name]) =>
          random.chance(part.required?.includes(name) ? 95 : 50),
        );
        return Object.fromEntries(fields.map(([name, field]) => [name, make(field as Schema)]));
      }
      case 'array':
        return Array.from({ length: part.minItems ?? random.below(6) }, () =>
          make(part.items as Schema),
        );
      case 'string':
        return /^[gu]uid$/.test(part.format ?? '')
          ? random.pick([...knownIds, randomUUID()])
          : random.pick(TEXTS);
      case 'boolean':
        return random.chance(50);
      default:
        return random.pick(NUMBERS);
    }
  };
  return make(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
}
