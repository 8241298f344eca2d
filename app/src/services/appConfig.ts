import { z } from 'zod';

const googleClientIdSchema = z.string().endsWith('.apps.googleusercontent.com').optional();

/** Every value is embedded in the app, so none is a secret. */
const appConfigSchema = z.object({
  APP_BUNDLE_ID: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'expected a reverse domain name'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  EAS_PROJECT_ID: z.uuid().optional(),
  FIREBASE_API_KEY: z.string(),
  FIREBASE_PROJECT_ID: z.string(),
  GOOGLE_ANDROID_CLIENT_ID: googleClientIdSchema,
  GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
  MAPBOX_ACCESS_TOKEN: z
    .string()
    .startsWith('pk.', 'expected a public token, which starts with "pk."'),
  OPERATOR_EMAIL: z.email(),
  OPERATOR_NAME: z.string(),
  PASSKEY_DOMAIN: z.hostname().optional(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

/** Keeps only the known variables. An empty variable counts as unset. */
export function parseAppConfig(variables: Record<string, string | undefined>): AppConfig {
  const result = appConfigSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  throw new Error(
    `Invalid environment variables (see app/.env.example):\n${z.prettifyError(result.error)}`,
  );
}
