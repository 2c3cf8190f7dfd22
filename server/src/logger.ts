import { pino, type DestinationStream, type Logger } from 'pino';

/** mysql2 attaches the formatted statement to its errors, and statements contain parameter values. */
const REDACTED_PATHS = ['req.headers.authorization', 'req.headers.cookie', 'err.sql'];

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, redact: REDACTED_PATHS }, destination);
}
