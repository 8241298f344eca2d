import spots from './data/spots.json';
import type { Spot } from './spot';

/** A test validates the file against `spotSchema`, which keeps that work out of the app's launch. */
export const BUNDLED_SPOTS = spots as readonly Spot[];
