import { SECOND_MS, type Ride } from '@alun/core';
import { useCallback, useEffect, useState } from 'react';

/** A longer gap between frames means that the app was suspended, so it is not played through. */
const MAX_FRAME_INTERVAL_MS = 500;
const INITIAL_STATE = { fraction: 0, isPlaying: false };

export interface Playback {
  /** 0 at the start and 1 at the end. */
  fraction: number;
  isPlaying: boolean;
  /** Also pauses. */
  seekTo(fraction: number): void;
  /** Restarts when the playback is at its end. */
  togglePlayback(): void;
}

/** Plays `ride` in real time, and rewinds when it changes. The caller re-renders on every frame. */
export function usePlayback(ride: Ride): Playback {
  const { durationS } = ride;
  const [state, setState] = useState(INITIAL_STATE);
  const [playedRide, setPlayedRide] = useState(ride);
  if (playedRide !== ride) {
    setPlayedRide(ride);
    setState(INITIAL_STATE);
  }

  useEffect(() => {
    if (!state.isPlaying) return undefined;
    let previousTime: number | undefined;
    let frameId = requestAnimationFrame(function advanceFrame(time) {
      const intervalS = Math.min(time - (previousTime ?? time), MAX_FRAME_INTERVAL_MS) / SECOND_MS;
      previousTime = time;
      setState((current) => {
        if (!current.isPlaying) return current;
        const fraction = current.fraction + intervalS / durationS;
        return fraction < 1 ? { fraction, isPlaying: true } : { fraction: 1, isPlaying: false };
      });
      frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [state.isPlaying, durationS]);

  return {
    ...state,
    seekTo: useCallback((fraction) => setState({ fraction, isPlaying: false }), []),
    togglePlayback: useCallback(
      () =>
        setState(({ fraction, isPlaying }) => ({
          fraction: fraction === 1 ? 0 : fraction,
          isPlaying: !isPlaying,
        })),
      [],
    ),
  };
}
