import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';

const intervalSchema = z.object({ startS: z.number(), endS: z.number() });
const labelsSchema = z.object({
  waves: z.array(intervalSchema).optional(),
  laps: z.array(intervalSchema.extend({ cycleCount: z.number().positive() })).optional(),
});

export type LabelledFile = z.infer<typeof labelsSchema> & { filePath: string };

/** Reads `NAME.labels.json` beside the recording at `filePath`, if there is one. */
export async function readLabels(filePath: string): Promise<LabelledFile> {
  const labelsPath = filePath.replace(/\.\w+$/, '.labels.json');
  if (!existsSync(labelsPath)) return { filePath };
  const result = labelsSchema.safeParse(JSON.parse(await readFile(labelsPath, 'utf8')));
  if (!result.success) throw new Error(`${labelsPath}: ${z.prettifyError(result.error)}`);
  return { filePath, ...result.data };
}
