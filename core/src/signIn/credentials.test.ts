import { describe, expect, it } from 'vitest';
import {
  emailAddressSchema,
  newPasswordSchema,
  phoneNumberSchema,
  signInCodeSchema,
} from './credentials';

const getReason = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('phoneNumberSchema', () => {
  it.each([
    ['0812-3456-7890', '+6281234567890'],
    ['62 812 3456 7890', '+6281234567890'],
    ['+62 (0)812 3456 7890', '+6281234567890'],
    ['\u202A+62\u00A0812\u20113456\u20117890\u202C', '+6281234567890'],
    ['0061 491 570 156', '+61491570156'],
    ['+1 (202) 555.0143', '+12025550143'],
  ])('normalizes %s to E.164', (input, expected) => {
    expect(phoneNumberSchema.parse(input)).toBe(expected);
  });

  it.each(['', '0491 570 156', '+62812', '+6281234567890123', '+62812345678x'])(
    'rejects "%s"',
    (input) => {
      expect(getReason(phoneNumberSchema, input)).toBe('invalidPhoneNumber');
    },
  );
});

describe('emailAddressSchema', () => {
  it('trims and lowercases', () => {
    expect(emailAddressSchema.parse(' Surfer+Bali@Alun.TEST\n')).toBe('surfer+bali@alun.test');
  });

  it.each([
    '',
    'surfer',
    'a@alun.test, b@alun.test',
    'a@alun.test\r\nBcc: b@alun.test',
    `${'a'.repeat(250)}@alun.test`,
  ])('rejects input %#', (input) => {
    expect(getReason(emailAddressSchema, input)).toBe('invalidEmail');
  });
});

it('accepts a 6-digit code with spaces and rejects other lengths', () => {
  expect(signInCodeSchema.parse(' 012 345 ')).toBe('012345');
  for (const input of ['12345', '1234567', '12345a'])
    expect(getReason(signInCodeSchema, input)).toBe('invalidCodeFormat');
});

it('requires 8 characters in a new password and keeps its spaces', () => {
  expect(getReason(newPasswordSchema, '1234567')).toBe('passwordTooShort');
  expect(newPasswordSchema.parse(' 123456 ')).toBe(' 123456 ');
});
