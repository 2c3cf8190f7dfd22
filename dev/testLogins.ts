/** The password of every seeded account. */
export const TEST_PASSWORD = 'awning-demo';

export const TEST_LOGINS = {
  owner: 'owner@example.com',
  manager: 'manager@example.com',
  employee: 'maya@example.com',
  deactivatedEmployee: 'former@example.com',
  secondBusinessOwner: 'bakery@example.com',
};
