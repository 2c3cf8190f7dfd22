import { z } from 'zod';

import { idSchema } from '../http/fieldSchemas.ts';

/** Sent to each socket whose member may read the changed record. */
export const liveEventSchema = z
  .object({
    type: z.enum([
      'shift.changed',
      'delivery.changed',
      'member.changed',
      'correctionRequest.changed',
    ]),
    id: idSchema,
    storeId: idSchema.nullable(),
  })
  .meta({ id: 'LiveEvent' });
export type LiveEvent = z.infer<typeof liveEventSchema>;

export type ServerMessage = LiveEvent | { type: 'ready' } | { type: 'pong' };

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const CLOSE_CODES = {
  serverStopping: 1001,
  protocolViolation: 1008,
  internalError: 1011,
  unauthorized: 4401,
} as const;
