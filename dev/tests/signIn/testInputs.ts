import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

export const createEmail = () => `${randomUUID()}@alun.test`;
export const createPhoneNumber = () => `+62800${randomInt(1e8, 1e9)}`;
export const createIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

/** Revocation has a resolution of one second: it spares a token issued in the same second. */
export async function waitUntilNextSecond() {
  const nextSecond = Math.floor(Date.now() / 1000 + 1) * 1000;
  while (Date.now() < nextSecond) await setTimeout(nextSecond - Date.now());
}
