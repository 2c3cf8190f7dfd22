import { z } from 'zod';

import { CLOCK_ACTIONS } from '../../domain/clockScan.ts';
import { idSchema, instantSchema } from '../../http/fieldSchemas.ts';
import { shiftSchema } from '../shifts/schemas.ts';

const clockActionSchema = z.enum(CLOCK_ACTIONS).meta({ id: 'ClockAction' });

export const stationParamsSchema = z.object({ store: idSchema });

const stationScanSchema = z
  .object({ memberName: z.string(), action: clockActionSchema, scannedAt: instantSchema })
  .meta({ id: 'StationScan' });

export const stationStateSchema = z
  .object({
    token: z.string().describe('storeId.window.hmac'),
    refreshInMs: z.int().describe("Time until the server's next token window"),
    serverTime: instantSchema,
    lastScan: stationScanSchema.nullable(),
  })
  .meta({ id: 'StationState' });
export type StationState = z.infer<typeof stationStateSchema>;

export const scanBodySchema = z.object({
  token: z.string().describe('The scanned text'),
  scanId: idSchema.optional().describe('Idempotency key: a repeat returns the first result'),
});
export type ScanBody = z.infer<typeof scanBodySchema>;

export const scanResultSchema = z
  .object({ action: clockActionSchema, shift: shiftSchema })
  .meta({ id: 'ScanResult' });
export type ScanResult = z.infer<typeof scanResultSchema>;
