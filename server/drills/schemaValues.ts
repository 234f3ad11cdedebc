import fc from 'fast-check';

/** The parts of JSON Schema that our zod schemas turn into. */
export interface Schema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  "'; --",
  '<script>',
  '../..',
  '__proto__',
  'constructor',
  '-1',
  '1e999',
  '💪'.repeat(3_000),
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308, 5e-324];
const AWKWARD_CURSORS = [
  [],
  [2 ** 53 - 1],
  [1e30, 'x'],
  [2 ** 53 - 1, '00000000-0000-4000-8000-000000000000'],
  ['\0'],
  ['older', -1],
  ['\0', '\0'],
  null,
].map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));
const awkward = fc.oneof(
  fc.constantFrom<unknown>(...AWKWARD_TEXT, ...AWKWARD_NUMBERS, ...AWKWARD_CURSORS, null),
  fc.jsonValue({ maxDepth: 2 }),
);

const instants = fc
  .oneof(
    {
      weight: 4,
      arbitrary: fc.date({ min: new Date('2026-06-01'), max: new Date('2026-06-20'), noInvalidDate: true }),
    },
    fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true }),
    fc.constantFrom(new Date('0000-01-01'), new Date('9999-12-31T23:59:59Z')),
  )
  .map((date) => date.toISOString());

/** Values that exist on the server, so that requests get past its lookups. */
export interface Known {
  ids: string[];
  texts: string[];
}

function validText({ format, pattern, maxLength }: Schema, known: Known): fc.Arbitrary<string> {
  if (format === 'uuid') return fc.oneof(fc.constantFrom(...known.ids), fc.uuid({ version: 4 }));
  if (format === 'date-time') return instants;
  if (format === 'date') return instants.map((instant) => instant.slice(0, 10));
  if (format === 'email') return fc.emailAddress();
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.constantFrom(...known.texts),
    fc.string({ unit: 'binary', maxLength }),
    fc.constantFrom(...AWKWARD_CURSORS),
  );
}

function validValues(schema: Schema, known: Known, spoil: boolean): fc.Arbitrary<unknown> {
  const inner = (part: Schema): fc.Arbitrary<unknown> => valuesOf(part, known, spoil);
  const { minimum: min, maximum: max } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(inner));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([name, part]) => [name, inner(part)] as const,
      );
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(inner(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: (schema.minItems ?? 0) + 3,
      });
    case 'string':
      return validText(schema, known);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Values that fit a schema. With `spoil`, any part may be replaced by one that does not. */
export function valuesOf(schema: Schema, known: Known, spoil: boolean): fc.Arbitrary<unknown> {
  const valid = validValues(schema, known, spoil);
  return spoil ? fc.oneof({ weight: 4, arbitrary: valid }, awkward) : valid;
}
