import { z } from 'zod';
import { timestampSchema } from '../common';
import type { PackedDetails } from './packedDetails';
import type { Session } from './session';

export const ERASURE_KINDS = ['tracks', 'reviews'] as const;
export type ErasureKind = (typeof ERASURE_KINDS)[number];

/** Covers the tracks of sessions created, or the reviews written, before `cutoff`. */
export const erasureSchema = z.object({ kind: z.enum(ERASURE_KINDS), cutoff: timestampSchema });
export type Erasure = z.infer<typeof erasureSchema>;

/** The latest cutoff of each kind; 0 when nothing was erased. */
export const erasureCutoffsSchema = z.record(z.enum(ERASURE_KINDS), timestampSchema);
export type ErasureCutoffs = z.infer<typeof erasureCutoffsSchema>;

/** Returns the fields of PackedDetails without positions. Each ride keeps its totals. */
export function eraseTracks({
  rides,
}: Pick<PackedDetails, 'rides'>): Pick<PackedDetails, 'rides' | 'track'> {
  return { rides: rides.map((ride) => ({ ...ride, pointCount: 0 })), track: '' };
}

/** Returns `session` itself when `cutoff` does not cover its review. */
export function eraseReview(session: Session, cutoff: number): Session {
  if (session.updatedAt === 0 || session.updatedAt >= cutoff) return session;
  return { ...session, rating: null, note: null, updatedAt: cutoff };
}
