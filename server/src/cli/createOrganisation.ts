import { parseArgs } from 'node:util';

import { z } from 'zod';

import { parseDatabaseUrl } from '../config.ts';
import { connectPool } from '../db/pool.ts';
import { emailSchema, nameSchema } from '../http/fieldSchemas.ts';
import { currencySchema } from '../modules/organisations/schemas.ts';
import { createOrganisation, type NewOrganisation } from '../modules/organisations/service.ts';

import { runCommand } from './runCommand.ts';

const USAGE =
  'Usage: npm run create-organisation -- --name NAME --currency GBP --owner-email EMAIL --owner-name NAME';

const argumentsSchema = z.object({
  name: nameSchema,
  currency: currencySchema,
  'owner-email': emailSchema,
  'owner-name': nameSchema,
});

function parseArguments(): NewOrganisation {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      currency: { type: 'string' },
      'owner-email': { type: 'string' },
      'owner-name': { type: 'string' },
    },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);

  const { name, currency, 'owner-email': ownerEmail, 'owner-name': ownerName } = result.data;
  return { name, currency, ownerEmail, ownerName };
}

await runCommand(async () => {
  const organisation = parseArguments();
  const pool = await connectPool(parseDatabaseUrl(process.env));
  const { orgId } = await createOrganisation(pool, organisation, new Date());
  await pool.end();
  console.log(`Created organisation ${orgId}.`);
  console.log(`The running server sends the invitation to ${organisation.ownerEmail}.`);
});
