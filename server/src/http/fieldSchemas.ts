import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_RANGE_YEARS } from '../domain/limits.ts';
import { addToDate } from '../domain/storeTime.ts';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date({ abort: true })
  .refine((date) => date >= '1970' && date < '3000', 'must be in the years 1970 to 2999');

export const dateRangeSchema = z.object({ from: dateSchema, to: dateSchema });

/** An instant in a reply: ISO 8601 with the store's offset. */
export const instantSchema = z.iso.datetime({ offset: true });

const EMAIL_PATTERN = /^[^\s\p{C}@,;:<>()[\]"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  // `regex` would publish the pattern in openapi.json with its flag appended, matching nothing.
  .refine((email) => EMAIL_PATTERN.test(email), 'must be an email address');

const textSchema = z
  .string()
  .trim()
  .normalize()
  .refine((text) => text.isWellFormed(), 'must not contain unpaired surrogates');

/** Required single-line text. */
export const nameSchema = textSchema
  .min(1)
  .max(MAX_NAME_LENGTH)
  .refine((text) => !/\p{Cc}/u.test(text), 'must not contain control characters');

/** Multi-line text, which may be empty. */
export const noteSchema = textSchema
  .max(MAX_NOTE_LENGTH)
  .refine((text) => !/[^\P{Cc}\t\r\n]/u.test(text), 'must not contain control characters');

/** zod parses every element before it checks the length, so an oversized list is truncated first. */
export function limitListLength<Item>(
  listSchema: z.ZodArray<z.ZodType<Item>>,
  maxLength: number,
  pluralItemName: string,
): z.ZodType<Item[]> {
  return z.preprocess(
    (items): unknown => (Array.isArray(items) ? items.slice(0, maxLength + 1) : items),
    listSchema.max(maxLength, `must have at most ${maxLength} ${pluralItemName}`),
  );
}

/** For `superRefine` on an object with inclusive `from` and `to` dates. */
export function validateDateRange(
  { from, to }: { from?: string; to?: string },
  context: z.RefinementCtx,
): void {
  if (!from || !to) return;
  if (to < from) {
    const message = `to (${to}) must not be before from (${from})`;
    context.addIssue({ code: 'custom', path: ['to'], message });
  } else if (to >= addToDate(from, { years: MAX_RANGE_YEARS })) {
    const message = `from (${from}) and to (${to}) must span at most ${MAX_RANGE_YEARS} years`;
    context.addIssue({ code: 'custom', path: ['to'], message });
  }
}
