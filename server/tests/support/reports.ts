import { expect } from 'vitest';

/** Returns the CSV's records as text, without the header. */
export async function fetchCsvRecords(member, path, query) {
  const { status, text } = await member.get(path, { ...query, format: 'csv' });
  expect(status, text).toBe(200);
  return text.split('\r\n').slice(1, -1);
}
