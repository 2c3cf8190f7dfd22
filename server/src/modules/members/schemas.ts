import { z } from 'zod';

import { ALL_ROLES } from '../../domain/access.ts';

export const roleSchema = z.enum(ALL_ROLES).meta({ id: 'Role' });
