import { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-southeast2';

/**
 * The deployed callables, one per resource. Each serves several operations, so a rarely used
 * operation runs on an instance that the others keep warm.
 */
export type CallableName = 'account' | 'billing' | 'forecast' | 'signIn' | 'sync';

/**
 * - `public`: works signed out; a token, when sent, is still verified.
 * - `user`: requires a verified, unrevoked ID token.
 * - `recentUser`: also requires a recent sign-in.
 */
export type AccessLevel = 'public' | 'user' | 'recentUser';

/** The request and response schemas of one operation, shared by the app and the server. */
export interface Contract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
  Access extends AccessLevel = AccessLevel,
> {
  callable: CallableName;
  operation: string;
  access: Access;
  request: Request;
  response: Response;
}

export type RequestOf<C extends Contract> = z.input<C['request']>;
export type ResponseOf<C extends Contract> = z.output<C['response']>;

export function defineContract<
  Request extends z.ZodType,
  Response extends z.ZodType,
  Access extends AccessLevel,
>(contract: Contract<Request, Response, Access>): Contract<Request, Response, Access> {
  return contract;
}

/** Safe as a Firestore document id, a storage key segment and a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

export const requestEnvelopeSchema = z.object({
  operation: z.string().max(64),
  input: z.unknown(),
  /**
   * The account that the request was created for. It grants nothing: the server rejects a
   * mismatch with the ID token, which happens when the account changes while a request is pending.
   */
  expectedUserId: z.string().max(128).nullish(),
});
export type RequestEnvelope = z.infer<typeof requestEnvelopeSchema>;
