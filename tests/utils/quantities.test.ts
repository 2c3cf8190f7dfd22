import { findDecimalError } from '@/utils/fieldSchemas';
import {
  describeDifference,
  formatQuantity,
  POSITIVE_QUANTITY_RULES,
  RECEIVED_QUANTITY_RULES,
  stepQuantity,
} from '@/utils/quantities';

describe('quantity rules', () => {
  test('accept 0 as a received quantity', () => {
    expect(findDecimalError('0', RECEIVED_QUANTITY_RULES)).toBeUndefined();
  });

  test.each([
    ['0', 'deliveries.quantity.notPositive'],
    ['1000000000', 'deliveries.quantity.tooLarge'],
    ['1.2345', 'validation.maxDecimalPlaces3'],
  ])('refuse %s as a sent quantity with %s', (text, expectedKey) => {
    expect(findDecimalError(text, POSITIVE_QUANTITY_RULES)).toBe(expectedKey);
  });
});

describe('stepQuantity', () => {
  test.each([
    ['', 1, '1'],
    ['1.1', -1, '0.1'],
    ['2,75', 1, '3.75'],
    ['0.5', -1, '0'],
    ['0', -1, undefined],
    ['999999999', 1, undefined],
    ['ten', 1, undefined],
  ])('steps "%s" by %d to %s', (text, step, expectedText) => {
    expect(stepQuantity(text, step, RECEIVED_QUANTITY_RULES)).toBe(expectedText);
  });

  test('does not step a sent quantity to 0', () => {
    expect(stepQuantity('1', -1, POSITIVE_QUANTITY_RULES)).toBeUndefined();
  });
});

describe('describeDifference', () => {
  test.each([
    ['6', '0', '6 short'],
    ['0.1', '0.3', '0.2 over'],
    ['7.5', '7.500', undefined],
  ])('describes sent %s and received %s as %s', (qtySent, qtyReceived, expectedText) => {
    expect(describeDifference(qtySent, qtyReceived)).toBe(expectedText);
  });
});

test('formatQuantity groups thousands and drops trailing zeros', () => {
  expect(formatQuantity('1250.500', 'kg')).toBe('1,250.5 kg');
});
