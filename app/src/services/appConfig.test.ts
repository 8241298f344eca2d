import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseAppConfig } from './appConfig';

const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

it('accepts .env.example and embeds no other variable', () => {
  const config = parseAppConfig({ ...example, SMTP_PASSWORD: 'secret' });
  expect(config.FIREBASE_PROJECT_ID).toBe('your-project-id');
  expect(config).not.toHaveProperty('SMTP_PASSWORD');
});

it('names a missing variable and refuses a secret Mapbox token', () => {
  expect(() => parseAppConfig({ ...example, FIREBASE_API_KEY: '' })).toThrow('FIREBASE_API_KEY');
  expect(() => parseAppConfig({ ...example, MAPBOX_ACCESS_TOKEN: 'sk.secret' })).toThrow(
    'expected a public token',
  );
});
