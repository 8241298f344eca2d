import { ApiError } from '@alun/core';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

/** A sender's error message can quote the recipient, so only these fields are logged. */
const loggedFieldsSchema = z.object({
  code: z.union([z.string(), z.number()]),
  responseCode: z.number().optional(),
});

export function logDeliveryFailure(error: unknown): void {
  logError('message delivery failed', loggedFieldsSchema.safeParse(error).data ?? {});
}

export function rejectCodeDelivery(error: unknown): never {
  logDeliveryFailure(error);
  throw new ApiError('unavailable', 'codeDeliveryFailed', 'the sender did not accept the message');
}
