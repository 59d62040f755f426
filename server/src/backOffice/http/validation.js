import { z } from 'zod';
import { isStorableText } from '../../database/storableText.js';
import { PageError, createFieldError } from './errors.js';

const SEARCH_MAX_LENGTH = 100;
const LIST_PARAMETER_NAMES = ['binIds'];

export const uuidSchema = z.guid().toLowerCase();

/** The query parameters of every list: search text and page cursors. */
export const listQuerySchema = z.object({
  q: z
    .string()
    .trim()
    .max(
      SEARCH_MAX_LENGTH,
      `A search can have up to ${SEARCH_MAX_LENGTH} characters.`,
    )
    .default(''),
  after: z.string().optional(),
  before: z.string().optional(),
});

/** The query parameters of a list that can be limited to one farm. */
export const farmListQuerySchema = listQuerySchema.extend({
  farmId: z.preprocess(value => value || undefined, uuidSchema.optional()),
});

/** Defines a text field that may be blank. Runs of white space become one space. */
export function defineOptionalText(label, maxLength) {
  return z
    .string(`Enter the ${label}.`)
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .max(maxLength, `The ${label} can have up to ${maxLength} characters.`);
}

/** Defines a text field that must not be blank. */
export function defineRequiredText(label, maxLength) {
  return defineOptionalText(label, maxLength).min(1, `Enter the ${label}.`);
}

/**
 * Parses values that a user does not type into a form field, such as path
 * parameters and hidden fields.
 * @throws {PageError} 400
 */
export function parseParameters(schema, parameters) {
  const { data, error } = schema.safeParse(parameters, {
    error: issue => `The value of “${issue.path?.[0]}” is not valid.`,
  });
  if (error) {
    throw new PageError(400, error.issues[0].message);
  }
  return data;
}

/**
 * Parses a form's fields.
 * @throws {import('./errors.js').FormError} With each invalid field's first message.
 */
export function parseForm(schema, form) {
  const { data, error } = schema.safeParse(form);
  if (error) {
    const fieldErrors = {};
    for (const { path, message } of error.issues) {
      fieldErrors[path[0]] ??= message;
    }
    throw createFieldError(fieldErrors);
  }
  return data;
}

/** Middleware that refuses repeated parameters and text that PostgreSQL cannot store. */
export function rejectMalformedInput(request, response, next) {
  request.body ??= {};
  const parameters = [request.query, request.body].flatMap(Object.entries);
  for (const [name, value] of parameters) {
    const items = LIST_PARAMETER_NAMES.includes(name)
      ? [value].flat()
      : [value];
    if (items.some(item => typeof item !== 'string')) {
      throw new PageError(400, `“${name}” can have only one value.`);
    }
    if (!items.every(isStorableText)) {
      throw new PageError(
        400,
        `“${name}” has a character that is not allowed.`,
      );
    }
  }
  next();
}
