import { z } from 'zod';

import { MAX_ROW_COUNT } from '@/configs/network';

import { ServerError } from '../ServerError';

/** One more than MAX_ROW_COUNT, so that a longer list is detected instead of being truncated. */
export const ROW_LIMIT = MAX_ROW_COUNT + 1;

const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000B-\u001F]/g;
const JSON_CONTROL_CHARACTER_PATTERN = /[\u0000-\u001F]/g;

const gridSchema = z.object({ entries: z.array(z.unknown()) });

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** An optional field of the wrong type is ignored, so that it does not invalidate the row. */
export function makeLenient<T>(schema: z.ZodType<T>): z.ZodType<T | undefined> {
  return schema.optional().catch(undefined);
}

/** Empty text becomes undefined. */
export const optionalText = makeLenient(
  z.string().transform(text => text.replace(CONTROL_CHARACTER_PATTERN, ' ').trim() || undefined),
);

export const optionalNumber = makeLenient(z.number());

/** The server writes 0 for a value that is not set. */
export const optionalPositiveNumber = optionalNumber.transform(value =>
  value !== undefined && value > 0 ? value : undefined,
);

/** Depending on the version, a flag is a boolean or a number in which only 1 means true. */
export const optionalFlag = makeLenient(
  z.union([z.boolean(), z.number()]).transform(value => value === true || value === 1),
);

export function parseBody<T>(body: string, schema: z.ZodType<T>): T {
  const result = schema.safeParse(parseJson(body));
  if (!result.success) {
    throw new ServerError('invalidResponse', z.prettifyError(result.error));
  }
  return result.data;
}

/** Returns the rows of `entries` without validating them. */
export function parseEntries(body: string): unknown[] {
  const { entries } = parseBody(body, gridSchema);
  if (entries.length > MAX_ROW_COUNT) {
    throw new ServerError('tooLarge', `The response has more than ${MAX_ROW_COUNT} rows`);
  }
  return entries;
}

export function selectValidRows<T>(rows: unknown[], rowSchema: z.ZodType<T>): T[] {
  const compiledSchema = getCompiledSchema(rowSchema);
  return rows.flatMap(row => {
    const result = compiledSchema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}

/** A compiled schema validates three times as fast on an engine without a JIT, such as Hermes. */
function getCompiledSchema<T>(schema: z.ZodType<T>): z.ZodType<T> {
  if (!compiledSchemas.has(schema)) {
    compiledSchemas.set(schema, z.compile(schema));
  }
  return compiledSchemas.get(schema) as z.ZodType<T>;
}

/** Returns the valid rows of `entries`. */
export function parseRows<T>(body: string, rowSchema: z.ZodType<T>): T[] {
  return selectValidRows(parseEntries(body), rowSchema);
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return parseRepairedJson(body);
  }
}

/**
 * Most versions write the control characters of broadcast text unescaped. They are rare, and the
 * search for them takes longer than parsing.
 */
function parseRepairedJson(body: string): unknown {
  try {
    return JSON.parse(body.replace(JSON_CONTROL_CHARACTER_PATTERN, ' '));
  } catch {
    throw new ServerError('invalidResponse', 'The response body is not JSON');
  }
}
