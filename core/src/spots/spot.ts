import { z } from 'zod';
import { idSchema } from '../api';
import { positionSchema, timeZoneSchema } from '../common';

export const MAX_SPOT_NAME_LENGTH = 120;

export const spotSchema = positionSchema.extend({
  id: idSchema,
  name: z.string().min(1).max(MAX_SPOT_NAME_LENGTH),
  region: z.string().min(1),
  facingDeg: z.int().min(0).max(359),
  active: z.boolean(),
  timeZone: timeZoneSchema,
});
export type Spot = z.infer<typeof spotSchema>;
