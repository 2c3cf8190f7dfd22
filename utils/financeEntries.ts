import type { FinanceEntryKind } from '@/types/api';

import { createNameSchema, type DecimalRules } from './fieldSchemas';
import { t } from './locale';
import { getCurrencyDecimalPlaces } from './numberFormat';

const MAX_AMOUNT = '9999999999.99';
const MAX_SUGGESTION_COUNT = 6;

const DEFAULT_CATEGORIES = {
  sale: ['takings'],
  expense: ['stock', 'rent', 'utilities', 'supplies'],
} as const;

export const ENTRY_KINDS = ['sale', 'expense'] as const;

export const categorySchema = createNameSchema('finance.categoryRequired');

export function getAmountRules(currency: string): DecimalRules {
  return {
    maxDecimalPlaces: getCurrencyDecimalPlaces(currency),
    requiredMessage: 'finance.amountRequired',
    findRangeError: (amount) =>
      amount.greaterThan(MAX_AMOUNT) ? 'finance.amountTooLarge' : undefined,
  };
}

function normalizeCategory(category: string): string {
  return category.trim().toLowerCase();
}

export function isSameCategory(first: string, second: string): boolean {
  return normalizeCategory(first) === normalizeCategory(second);
}

export function isWageCategory(category: string): boolean {
  const keywords = t('finance.wageKeywords').split(',');
  return normalizeCategory(category)
    .split(/[\s/,.:()&-]+/)
    .some((word) => keywords.includes(word));
}

/** Lists `usedCategories` before the default ones. Partly typed `text` narrows the list. */
export function suggestCategories(
  kind: FinanceEntryKind,
  usedCategories: string[],
  text: string,
): string[] {
  const defaultCategories = DEFAULT_CATEGORIES[kind]
    .map((name) => t(`finance.defaultCategories.${name}`))
    .filter(
      (defaultCategory) =>
        !usedCategories.some((category) => isSameCategory(category, defaultCategory)),
    );
  const categories = [...usedCategories, ...defaultCategories];
  const isComplete = categories.some((category) => isSameCategory(category, text));

  return categories
    .filter(
      (category) => isComplete || normalizeCategory(category).includes(normalizeCategory(text)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
