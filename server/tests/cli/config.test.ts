import { expect, test } from 'vitest';

import { parseConfig, parseDatabaseUrl } from '../../src/config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'mysql://awning:secret@db.example/awning',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'no-reply@example.com',
  PUBLIC_URL: 'https://awning.example',
};

test.for([undefined, ''])('uses the defaults for optional variables that are %j', (value) => {
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    HOST: value,
    PORT: value,
    CORS_ORIGIN: value,
  });

  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 4000, TRUST_PROXY: 0 });
});

test('removes a trailing slash from PUBLIC_URL', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://awning.example/api/' });

  expect(config.PUBLIC_URL).toBe('https://awning.example/api');
});

test.for(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

test.for([
  ['DATABASE_URL', 'db.example'],
  ['DATABASE_URL', 'postgres://db.example/awning'],
  ['DATABASE_URL', 'mysql://db.example/'],
  ['JWT_SECRET', 'too-short'],
  ['SMTP_URL', 'mail.example:25'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
])('names %s, without its value, when it is %s', ([name, value]) => {
  const parseInvalidConfig = () => parseConfig({ ...REQUIRED_VARIABLES, [name]: value });

  expect(parseInvalidConfig).toThrow(name);
  expect(parseInvalidConfig).not.toThrow(value);
});

test('database commands need only DATABASE_URL', () => {
  expect(parseDatabaseUrl({ DATABASE_URL: 'mysql://db/awning' })).toBe('mysql://db/awning');
});
