import {
  SessionAnalyzer,
  type MotionSample,
  type SessionAnalysis,
  type TrackSample,
} from '../src/detection';

/** Feeds both streams in their own order. A motion sample precedes the first later track sample. */
export function analyzeStreams(
  track: readonly TrackSample[],
  motion: readonly MotionSample[] = [],
): SessionAnalysis {
  const analyzer = new SessionAnalyzer();
  let motionIndex = 0;
  function addMotionBefore(timeS: number): void {
    for (
      let next = motion[motionIndex];
      next && !(next.timeS >= timeS);
      next = motion[++motionIndex]
    ) {
      analyzer.addMotionSample(next);
    }
  }
  for (const sample of track) {
    addMotionBefore(sample.timeS);
    analyzer.addTrackSample(sample);
  }
  addMotionBefore(Infinity);
  return analyzer.finish();
}
