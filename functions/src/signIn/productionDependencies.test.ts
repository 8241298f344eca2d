import { createTransport } from 'nodemailer';
import { expect, it, vi } from 'vitest';
import { createSignInDependencies } from './productionDependencies';

vi.mock('nodemailer', () => ({ createTransport: vi.fn() }));

const ENVIRONMENT = {
  MAIL_FROM: 'no-reply@alun.test',
  PASSKEY_DOMAIN: '',
  SIGN_IN_HASH_KEY: 'k'.repeat(32),
  SMTP_HOST: 'smtp.alun.test',
  SMTP_PASSWORD: 'smtp-secret',
  SMTP_USER: 'alun',
};

it.each([
  [undefined, 465, true],
  ['587', 587, false],
])('requires TLS when SMTP_PORT is %s', (SMTP_PORT, port, secure) => {
  createSignInDependencies({ ...ENVIRONMENT, SMTP_PORT });
  expect(createTransport).toHaveBeenLastCalledWith(
    expect.objectContaining({
      host: 'smtp.alun.test',
      port,
      secure,
      requireTLS: true,
      auth: { user: 'alun', pass: 'smtp-secret' },
    }),
  );
});

it('has neither SMS nor passkeys by default', () => {
  expect(createSignInDependencies(ENVIRONMENT)).toMatchObject({
    smsSender: null,
    relyingParty: null,
  });
});

it('derives the passkey origins of iOS and Android', () => {
  const PASSKEY_ANDROID_FINGERPRINTS = ['00', 'FF']
    .map((byte) => Array(32).fill(byte).join(':'))
    .join(', ');
  const { relyingParty } = createSignInDependencies({
    ...ENVIRONMENT,
    PASSKEY_DOMAIN: 'alun.test',
    PASSKEY_ANDROID_FINGERPRINTS,
  });
  expect(relyingParty).toEqual({
    id: 'alun.test',
    origins: [
      'https://alun.test',
      `android:apk-key-hash:${'A'.repeat(43)}`,
      `android:apk-key-hash:${'_'.repeat(42)}8`,
    ],
  });
});

it.each([
  ['SMTP_HOST', ''],
  ['SMTP_PORT', 'tls'],
  ['SIGN_IN_HASH_KEY', 'short'],
  ['PASSKEY_DOMAIN', 'https://alun.test'],
  ['PASSKEY_ANDROID_FINGERPRINTS', 'AB:CD'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => createSignInDependencies({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
