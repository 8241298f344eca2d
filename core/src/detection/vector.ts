import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Position } from '../common/geo';

/** A vector in the local horizontal plane. */
export interface Vector {
  readonly east: number;
  readonly north: number;
}

export const ZERO_VECTOR: Vector = { east: 0, north: 0 };

/** Equirectangular approximation, accurate over the length of a surf spot. */
export function computeDisplacementM(from: Position, to: Position): Vector {
  return {
    east: (to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE) * METRES_PER_DEGREE,
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

export function addVectors(left: Vector, right: Vector): Vector {
  return { east: left.east + right.east, north: left.north + right.north };
}

export function scaleVector({ east, north }: Vector, factor: number): Vector {
  return { east: east * factor, north: north * factor };
}

export function computeLength({ east, north }: Vector): number {
  return Math.sqrt(east * east + north * north);
}

/** Scales `vector` to `targetLength`. The zero vector is returned unchanged. */
export function resizeVector(vector: Vector, targetLength: number): Vector {
  const length = computeLength(vector);
  return length > 0 ? scaleVector(vector, targetLength / length) : vector;
}

/** Returns the cosine of the angle between the vectors, or 0 when either is the zero vector. */
export function computeCosine(left: Vector, right: Vector): number {
  const lengthProduct = computeLength(left) * computeLength(right);
  return lengthProduct > 0
    ? (left.east * right.east + left.north * right.north) / lengthProduct
    : 0;
}
