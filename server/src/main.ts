import { runCommand } from './cli/runCommand.ts';
import { parseConfig } from './config.ts';
import { connectPool } from './db/pool.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { startServer } from './server.ts';
import { systemTimeSource } from './timeSource.ts';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = await connectPool(config.DATABASE_URL);
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const server = await startServer({ config, pool, mailer, logger, timeSource: systemTimeSource });
  logger.info({ host: config.HOST, port: server.port }, 'Server is listening');

  await new Promise((resolve) => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  await server.stop();
  await pool.end();
});
