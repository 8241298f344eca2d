// Imports the file on stdin and prints its cost. It is a process of its own so that the peak
// memory belongs to this import alone.
import { buffer } from 'node:stream/consumers';
import { FileImportError, importRecording } from '@alun/core';
import { runCommand } from '../common/runCommand';

runCommand(async () => {
  const bytes = await buffer(process.stdin);
  const startMs = performance.now();
  let yieldMs = startMs;
  let longestChunkMs = 0;
  async function recordChunk(): Promise<void> {
    longestChunkMs = Math.max(longestChunkMs, performance.now() - yieldMs);
    yieldMs = performance.now();
  }

  const outcome = await importRecording(bytes, { yieldToEventLoop: recordChunk }).then(
    () => 'imported',
    (error) => (error instanceof FileImportError ? error.reason : Promise.reject(error)),
  );
  await recordChunk();
  const durationS = (performance.now() - startMs) / 1000;
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1000);
  console.log(
    JSON.stringify({
      sizeMb: bytes.length / 1e6,
      outcome,
      durationS,
      longestChunkMs,
      peakMemoryMb,
    }),
  );
});
