import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseMotionCsv } from '@alun/core';
import { createVector, type VectorInput } from '../core/test-support/createVector';
import { readSamples } from './detection/readSamples';
import { resolveArgumentPath, runCommand } from './common/runCommand';
import { runSwiftTests, SWIFT_BUILD_DIRECTORY } from './watch/swiftTests';

const RECORDING_NAME_PATTERN = /\.(csv|gpx|tcx|fit)$/i;

async function readRecording(directory: string, fileName: string): Promise<VectorInput> {
  const filePath = path.join(directory, fileName);
  try {
    const bytes = await readFile(filePath);
    return bytes.includes('x_mps2')
      ? { title: fileName, samples: [], motion: parseMotionCsv(bytes.toString()) }
      : { title: fileName, samples: await readSamples(filePath) };
  } catch (error) {
    throw new Error(`${fileName}: ${String(error)}`);
  }
}

/** Writes the TypeScript result for each recording as a vector, which the Swift test then checks. */
runCommand(async () => {
  const [argument] = process.argv.slice(2);
  if (argument === undefined) throw new Error('usage: npm run compare:watch -- DIRECTORY');
  const directory = resolveArgumentPath(argument);
  const fileNames = (await readdir(directory, { recursive: true })).filter((fileName) =>
    RECORDING_NAME_PATTERN.test(fileName),
  );
  if (fileNames.length === 0) throw new Error(`${directory} has no CSV, GPX, TCX or FIT file`);

  await mkdir(SWIFT_BUILD_DIRECTORY, { recursive: true });
  const vectorDirectory = await mkdtemp(path.join(SWIFT_BUILD_DIRECTORY, 'vectors-'));
  try {
    for (const [index, fileName] of fileNames.entries()) {
      const vector = createVector(await readRecording(directory, fileName));
      await writeFile(path.join(vectorDirectory, `${index}.json`), JSON.stringify([vector]));
    }
    runSwiftTests(['--filter', 'DetectionVectorTests'], {
      DETECTION_VECTOR_DIRECTORY: vectorDirectory,
    });
  } finally {
    await rm(vectorDirectory, { recursive: true });
  }
  console.log(`Swift and TypeScript agree on all ${fileNames.length} recordings.`);
});
