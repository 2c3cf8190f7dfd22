import type { Route } from './http/defineRoute.ts';
import { accountRoutes } from './modules/account/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { clockRoutes } from './modules/clock/routes.ts';
import { correctionRequestRoutes } from './modules/correctionRequests/routes.ts';
import { dashboardRoutes } from './modules/dashboard/routes.ts';
import { deliveryRoutes } from './modules/deliveries/routes.ts';
import { financeRoutes } from './modules/finance/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { kioskRoutes } from './modules/kiosks/routes.ts';
import { memberRoutes } from './modules/members/routes.ts';
import { organisationRoutes } from './modules/organisations/routes.ts';
import { payPeriodRoutes } from './modules/payPeriods/routes.ts';
import { productRoutes } from './modules/products/routes.ts';
import { profileRoutes } from './modules/profile/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { shiftRoutes } from './modules/shifts/routes.ts';
import { storeRoutes } from './modules/stores/routes.ts';

/** Every operation of the API. The Express app and openapi.json are both built from this list. */
export const routes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...clockRoutes,
  ...correctionRequestRoutes,
  ...dashboardRoutes,
  ...deliveryRoutes,
  ...financeRoutes,
  ...healthRoutes,
  ...kioskRoutes,
  ...memberRoutes,
  ...organisationRoutes,
  ...payPeriodRoutes,
  ...productRoutes,
  ...profileRoutes,
  ...reportRoutes,
  ...shiftRoutes,
  ...storeRoutes,
];
