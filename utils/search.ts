/** Returns the words of `text` in lower case and without accents. */
export function splitSearchWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccentedText.toLowerCase().match(/[^\s,./_'’]+/g) ?? [];
}
