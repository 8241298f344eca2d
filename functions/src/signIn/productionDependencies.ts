import { z } from 'zod';
import type { RelyingParty, SignInDependencies } from './dependencies';
import { createSmtpMailSender } from './smtpMailSender';

/** The Secret Manager entries that createSignInDependencies reads. */
export const SIGN_IN_SECRET_NAMES: string[] = ['SIGN_IN_HASH_KEY', 'SMTP_PASSWORD'];

const IMPLICIT_TLS_PORT = 465;
const MIN_HASH_KEY_LENGTH = 32;

const fingerprintSchema = z
  .string()
  .trim()
  .regex(/^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i, 'expected 32 colon-separated hexadecimal bytes');

const environmentSchema = z.object({
  MAIL_FROM: z.email(),
  PASSKEY_ANDROID_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(fingerprintSchema))
    .default([]),
  PASSKEY_DOMAIN: z.hostname().optional(),
  SIGN_IN_HASH_KEY: z.string().min(MIN_HASH_KEY_LENGTH),
  SMTP_HOST: z.hostname(),
  SMTP_PASSWORD: z.string(),
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(IMPLICIT_TLS_PORT),
  SMTP_USER: z.string(),
});

/** iOS reports the domain as its origin; Android reports a hash of the app's signing certificate. */
function createRelyingParty(domain: string, androidFingerprints: string[]): RelyingParty {
  const androidOrigins = androidFingerprints.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${hash}`;
  });
  return { id: domain, origins: [`https://${domain}`, ...androidOrigins] };
}

/** An empty variable counts as unset. */
export function createSignInDependencies(environment: NodeJS.ProcessEnv): SignInDependencies {
  const { data: config, error } = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (error) {
    throw new Error(
      `Invalid environment variables (see functions/.env.example):\n${z.prettifyError(error)}`,
    );
  }
  const smtpOptions = {
    host: config.SMTP_HOST,
    port: config.SMTP_PORT,
    secure: config.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: { user: config.SMTP_USER, pass: config.SMTP_PASSWORD },
  };
  return {
    hashKey: config.SIGN_IN_HASH_KEY,
    mailSender: createSmtpMailSender(smtpOptions, config.MAIL_FROM),
    smsSender: null,
    relyingParty:
      config.PASSKEY_DOMAIN === undefined
        ? null
        : createRelyingParty(config.PASSKEY_DOMAIN, config.PASSKEY_ANDROID_FINGERPRINTS),
  };
}
