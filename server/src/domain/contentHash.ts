import { createHash } from 'node:crypto';

/** Property order affects the digest. Parsed input has the order of its schema, so it is stable. */
export function hashContent(content: object): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}
