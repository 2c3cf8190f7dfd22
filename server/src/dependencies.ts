import type { Pool } from 'mysql2/promise';
import type { Logger } from 'pino';

import type { Config } from './config.ts';
import type { Mailer } from './mail/mailer.ts';
import type { TimeSource } from './timeSource.ts';

/** Built once by the entry point and passed to everything that does I/O. */
export interface Dependencies {
  config: Config;
  pool: Pool;
  timeSource: TimeSource;
  mailer: Mailer;
  logger: Logger;
}
