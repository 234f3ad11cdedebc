import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { tooLarge } from './errors';
import type { App } from './routes';

/** Above the longest route's. Parsing costs by the value, and a few bytes can hold one. */
const MAX_JSON_VALUES = 2_000_000;

function hasTooManyValues(json: string): boolean {
  if (json.length <= MAX_JSON_VALUES) return false;
  const opener = /[{[,]/g;
  for (let count = 0; opener.test(json); count++) if (count === MAX_JSON_VALUES) return true;
  return false;
}

/** Removes the field at a path such as `/sets/0/reps` if it holds `blank`, and says whether it did. */
function dropIfBlank(input: unknown, path: string, blank: null | ''): boolean {
  const keys = path.split('/').slice(1);
  const field = keys.pop() ?? '';
  type Fields = Record<string, unknown> | null | undefined;
  const holder = keys.reduce((value, key) => value?.[key] as Fields, input as Fields);
  return holder?.[field] === blank && !Array.isArray(holder) && delete holder[field];
}

/**
 * Many clients write a field that they leave out as null, or in a query as `name=`. Where the schema gives
 * that no meaning of its own, it counts as left out.
 */
const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  const validate = validatorCompiler(route);
  const blank = route.httpPart === 'querystring' ? '' : null;
  return (input: unknown) => {
    const result = validate(input) as { error?: { instancePath: string }[] };
    const dropped = result.error?.filter(({ instancePath }) => dropIfBlank(input, instancePath, blank));
    return (dropped?.length ? validate(input) : result) as ReturnType<typeof validate>;
  };
};

/** How JSON bodies, queries and parameters become a route's input. */
export function readInput(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (json === '') done(null, undefined);
    else if (hasTooManyValues(json)) done(tooLarge('This holds too many values to send.'));
    else void parseJson(request, json, done);
  });
  app.setValidatorCompiler(compileValidator);
}
