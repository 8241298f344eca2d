import { z } from 'zod';

const googleClientIdSchema = z.string().endsWith('.apps.googleusercontent.com').optional();

/** What the native projects need. EAS reads it before it has loaded the build's variables. */
const buildConfigSchema = z.object({
  APP_BUNDLE_ID: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/, 'expected a reverse domain name')
    .default('surf.alun.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  EAS_PROJECT_ID: z.uuid().optional(),
  GOOGLE_ANDROID_CLIENT_ID: googleClientIdSchema,
  GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
  PASSKEY_DOMAIN: z.hostname().optional(),
});
type BuildConfig = z.infer<typeof buildConfigSchema>;

/** Every value is embedded in the app, so none is a secret. */
const appConfigSchema = buildConfigSchema.extend({
  FIREBASE_API_KEY: z.string(),
  FIREBASE_PROJECT_ID: z.string(),
  MAPBOX_ACCESS_TOKEN: z
    .string()
    .startsWith('pk.', 'expected a public token, which starts with "pk."'),
  OPERATOR_EMAIL: z.email(),
  OPERATOR_NAME: z.string(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

type Variables = Record<string, string | undefined>;

/** Keeps only the variables that `schema` names. An empty variable counts as unset. */
function parseVariables<Config>(schema: z.ZodType<Config>, variables: Variables): Config {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  throw new Error(
    `Invalid environment variables (see app/.env.example):\n${z.prettifyError(result.error)}`,
  );
}

export function parseBuildConfig(variables: Variables): BuildConfig {
  return parseVariables(buildConfigSchema, variables);
}

export function parseAppConfig(variables: Variables = {}): AppConfig {
  return parseVariables(appConfigSchema, variables);
}
