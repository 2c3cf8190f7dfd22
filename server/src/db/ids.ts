import { v7 } from 'uuid';

/** Version 7 UUIDs increase with time, so inserts append to the primary key index. */
export function generateId(): string {
  return v7();
}
