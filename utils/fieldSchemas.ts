// Messages are locale keys; `useForm` translates them.
import { Decimal } from 'decimal.js';
import { object, string, type StringSchema } from 'yup';

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/constants/limits';

import { parseDecimalInput, type DecimalPlaces } from './decimalInput';
import type { MessageKey } from './locale';

export const emailSchema = string()
  .trim()
  .required('validation.emailRequired' satisfies MessageKey)
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'validation.emailInvalid' satisfies MessageKey,
    excludeEmptyString: true,
  });

export const passwordSchema = string().required('validation.passwordRequired' satisfies MessageKey);

export const newPasswordSchema = string()
  .defined()
  .min(MIN_PASSWORD_LENGTH, 'validation.passwordTooShort' satisfies MessageKey)
  .max(MAX_PASSWORD_LENGTH, 'validation.passwordTooLong' satisfies MessageKey);

export const noteSchema = string()
  .trim()
  .max(MAX_NOTE_LENGTH, 'validation.noteTooLong' satisfies MessageKey);

export function createNameSchema(requiredMessage: MessageKey): StringSchema<string> {
  return string()
    .trim()
    .required(requiredMessage)
    .max(MAX_NAME_LENGTH, 'validation.nameTooLong' satisfies MessageKey);
}

export interface DecimalRules {
  maxDecimalPlaces: DecimalPlaces;
  requiredMessage: MessageKey;
  findRangeError: (value: Decimal) => MessageKey | undefined;
}

export function findDecimalError(text: string, rules: DecimalRules): MessageKey | undefined {
  if (text.trim() === '') return rules.requiredMessage;
  const { value, errorKey } = parseDecimalInput(text, rules.maxDecimalPlaces);
  return value === undefined ? errorKey : rules.findRangeError(new Decimal(value));
}

export function createTextSchema(
  findError: (text: string) => MessageKey | undefined,
): StringSchema {
  return string().test((text = '', { createError }) => {
    const message = findError(text);
    return message ? createError({ message }) : true;
  });
}

/** Validates the text of a number field. `readDecimal` converts it on submission. */
export function createDecimalSchema(rules: DecimalRules): StringSchema {
  return createTextSchema((text) => findDecimalError(text, rules));
}

/** Returns the decimal string for the `text` of a number field that has passed validation. */
export function readDecimal(text: string, { maxDecimalPlaces }: DecimalRules): string {
  const { value } = parseDecimalInput(text, maxDecimalPlaces);
  if (value === undefined) throw new Error(`text (${text}) is not a valid number`);
  return value;
}

export const reasonFormSchema = object({
  reason: noteSchema.required('shiftEditor.reasonRequired' satisfies MessageKey),
});
