import type { Role } from '../../server/src/domain/access.ts';
import { TEST_LOGINS } from '../testLogins.ts';

export const SEED_TIMEZONE = 'Europe/London';

export interface SeedMember {
  displayName: string;
  email: string;
  role: Role;
  hourlyRate: string;
  /** Indexes into the business's stores. The member works at the first. */
  storeIndexes: number[];
  /** The usual start and end hour of a shift; omitted for a member who does not clock in. */
  shiftHours?: [number, number];
  /** Set for a deactivated member. */
  daysSinceLeaving?: number;
}

export interface SeedBusiness {
  name: string;
  currency: string;
  stores: { name: string; address: string }[];
  members: SeedMember[];
}

function buildEmployee(
  displayName: string,
  hourlyRate: string,
  storeIndexes: number[],
  shiftHours: [number, number],
): SeedMember {
  const email = `${displayName.replace(/ .*/, '').toLowerCase()}@example.com`;
  return { displayName, email, role: 'employee', hourlyRate, storeIndexes, shiftHours };
}

function buildOwner(displayName: string, email: string): SeedMember {
  return { displayName, email, role: 'owner', hourlyRate: '0.00', storeIndexes: [] };
}

export const MAIN_BUSINESS: SeedBusiness = {
  name: 'Corner & Co',
  currency: 'GBP',
  stores: [
    { name: 'High Street', address: '14 High Street, Lewes' },
    { name: 'Riverside', address: '3 Riverside Walk, Lewes' },
    { name: 'Station Road', address: '88 Station Road, Seaford' },
  ],
  members: [
    buildOwner('Olivia Hart', TEST_LOGINS.owner),
    {
      ...buildEmployee('Priya Shah', '16.50', [0, 1], [8, 16]),
      role: 'manager',
      email: TEST_LOGINS.manager,
    },
    { ...buildEmployee('Daniel Moss', '16.00', [2], [10, 18]), role: 'manager' },
    { ...buildEmployee('Maya Reyes', '12.50', [0], [9, 17]), email: TEST_LOGINS.employee },
    buildEmployee('Tom Okafor', '12.50', [0], [12.5, 20]),
    buildEmployee('Linh Nguyễn', '13.20', [0], [8.5, 16.5]),
    buildEmployee('Sam Kowalski', '12.80', [0], [6, 12]),
    buildEmployee('Ana Barros', '12.50', [0, 1], [17, 23]),
    buildEmployee('Ellie Turner', '12.50', [1], [7, 14.5]),
    buildEmployee('Yusuf Demir', '13.00', [1], [11, 19]),
    buildEmployee('Grace Adeyemi', '12.80', [1], [15, 22]),
    buildEmployee('Joe Marsh', '14.00', [2], [22, 30]),
    buildEmployee('Hannah Price', '12.50', [2], [6, 13]),
    {
      ...buildEmployee('Callum Reid', '12.21', [2], [14, 22]),
      email: TEST_LOGINS.deactivatedEmployee,
      daysSinceLeaving: 20,
    },
  ],
};

export const SECOND_BUSINESS: SeedBusiness = {
  name: 'Bloom Bakery',
  currency: 'GBP',
  stores: [{ name: 'Market Square', address: '2 Market Square, Horsham' }],
  members: [
    buildOwner('Noah Bloom', TEST_LOGINS.secondBusinessOwner),
    buildEmployee('Isla Grant', '13.50', [0], [5, 12]),
    // Also works for the main business, so this account can switch between the two.
    buildEmployee('Ana Barros', '12.75', [0], [8, 12]),
  ],
};
