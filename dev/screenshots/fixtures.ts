import { test as baseTest, START_TIME } from '../../e2e/support/fixtures.ts';
import {
  createApiClient,
  createTestBusiness,
  createTestMember,
  createTestOrganisation,
} from '../../server/tests/support/builders.ts';
import { seedDatabase } from '../seed/seedDatabase.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.ts';

/** Each name keeps its prefix, by which the scenes find it. */
const EXTREME_DATA_UPDATES = [
  `base_organisations SET name = CONCAT(name, ' Neighbourhood Grocers and Delicatessens Ltd')`,
  `base_stores SET name = CONCAT(name, ' Shopping Centre, North Entrance')`,
  `base_members SET display_name = REPLACE(display_name, ' ', '-Alexandria Featherstonehaugh ')`,
  `base_pay_rates SET hourly_rate = hourly_rate * 321`,
  `base_shifts SET hourly_rate = hourly_rate * 321`,
  `base_monthly_member_totals SET hourly_rate = hourly_rate * 321`,
  `base_daily_store_totals SET rate_minutes = rate_minutes * 321`,
  `base_finance_entries SET amount = amount * 4321`,
  `base_delivery_lines SET qty_sent = qty_sent * 1001, qty_received = qty_received * 1001,
    product_name = CONCAT(product_name, ', organic and fairly traded, catering size')`,
];

/** Members of a business without any shift, delivery or entry. */
const NEW_MEMBER_FACTORIES = {
  ownerWithoutStores: async (server) =>
    createTestMember(await createTestOrganisation(server), { role: 'owner' }),
  newOwner: async (server) => (await createTestBusiness(server)).owner,
  newManager: async (server) => (await createTestBusiness(server)).manager,
  newEmployee: async (server) => (await createTestBusiness(server)).employee,
};

/** `login` is a key of NEW_MEMBER_FACTORIES or TEST_LOGINS, or a seeded member's email. */
export async function signInMember(server, login) {
  if (login in NEW_MEMBER_FACTORIES) return NEW_MEMBER_FACTORIES[login](server);

  const { body } = await createApiClient(server).post('/auth/login', {
    email: TEST_LOGINS[login] ?? login,
    password: TEST_PASSWORD,
  });
  return { refreshToken: body.refreshToken, getAccessToken: () => body.accessToken };
}

export const test = baseTest.extend({
  workerServer: [
    async ({ workerServer }, use, { project }) => {
      await seedDatabase(workerServer.pool, new Date(START_TIME));
      if (project.name === 'extreme') {
        for (const update of EXTREME_DATA_UPDATES)
          await workerServer.pool.query(`UPDATE ${update}`);
      }
      await use(workerServer);
    },
    { scope: 'worker' },
  ],
});
