import { z } from 'zod';
import { HEIGHT_UNITS, SPEED_UNITS, TEMP_UNITS } from '../common';

export const LAST_WAVE_SECONDS_OPTIONS = [3, 5, 10, 15] as const;
export const LANGUAGES = ['en', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  heightUnit: z.enum(HEIGHT_UNITS),
  speedUnit: z.enum(SPEED_UNITS),
  tempUnit: z.enum(TEMP_UNITS),
  lastWaveSeconds: z.literal(LAST_WAVE_SECONDS_OPTIONS),
  healthSync: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  heightUnit: 'm',
  speedUnit: 'kmh',
  tempUnit: 'c',
  lastWaveSeconds: 5,
  healthSync: true,
};
