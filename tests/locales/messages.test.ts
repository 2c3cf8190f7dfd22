import { en } from '@/locales/en';
import { es } from '@/locales/es';

/** Returns `[dotted key, text]` for each string in `messages`. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]),
  );
}

test('Spanish has the same keys as English', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

test('each Spanish message has the placeholders of the English one', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});
