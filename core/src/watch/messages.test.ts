import { describe, expect, it } from 'vitest';
import acknowledgement from '../../test-vectors/watch/acknowledgement.json';
import context from '../../test-vectors/watch/context.json';
import guestContext from '../../test-vectors/watch/guestContext.json';
import { watchAcknowledgementSchema, watchContextSchema } from './messages';

describe('watch messages', () => {
  it.each([
    ['context', watchContextSchema, context],
    ['guest context', watchContextSchema, guestContext],
    ['acknowledgement', watchAcknowledgementSchema, acknowledgement],
  ])('accepts the %s test vector without dropping a field', (_name, schema, vector) => {
    expect(schema.parse(vector)).toStrictEqual(vector);
  });

  it.each([null, undefined])('rejects %s, which a property list cannot hold', (value) => {
    const favourites = [{ ...context.favourites[0], waterTempC: value }];
    expect(watchContextSchema.safeParse({ ...context, userId: value }).success).toBe(false);
    expect(watchContextSchema.safeParse({ ...context, favourites }).success).toBe(false);
  });
});
