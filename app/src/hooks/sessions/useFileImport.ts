import {
  assertImportSize,
  computeSessionTotals,
  importRecording,
  type Recording,
  type Session,
} from '@alun/core';
import { useRef, useState } from 'react';
import { getDeviceTimeZone } from '@/i18n/deviceLocale';
import type { PickedFile } from '@/services/files/fileService';
import { previewRetention } from '@/storage/sessions/retention';
import { resolveSessionId, saveSession } from '@/storage/sessions/saveSession';
import { useAccount, useRuntime } from '../useRuntime';

export type ImportStep =
  | { name: 'reading'; fileName: string; fraction: number }
  | { name: 'confirming'; recording: Recording; hasWaves: boolean; removedSessions: Session[] }
  | { name: 'saving' | 'duplicate' | 'tooOld' }
  | { name: 'failed'; error: unknown };

export interface FileImport {
  /** Null while no import is in progress. */
  step: ImportStep | null;
  startImport(): void;
  confirmImport(recording: Recording): void;
  /** Also cancels an import that is still reading. */
  closeImport(): void;
}

/** Rejects once `signal` aborts. */
async function readRecording(
  file: PickedFile,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Recording> {
  const yieldToEventLoop = async (): Promise<void> => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) throw new Error('the import was cancelled');
  };
  try {
    assertImportSize(file.byteCount);
    onProgress(0);
    return await importRecording(await file.readBytes(), { onProgress, yieldToEventLoop });
  } finally {
    file.releaseFile();
  }
}

/** Picks a GPX, TCX or FIT file and stores it as a session. Only the last step writes anything. */
export function useFileImport(onImported: (sessionId: string) => void): FileImport {
  const { services, device } = useRuntime();
  const { storage } = useAccount();
  const [step, setStep] = useState<ImportStep | null>(null);
  const controllerRef = useRef<AbortController>(null);

  async function saveRecording(recording: Recording): Promise<null> {
    setStep({ name: 'saving' });
    const { sessionId } = await saveSession(storage, recording, {
      source: 'import',
      spots: device.catalogue.getState().spots,
      deviceTimeZone: getDeviceTimeZone(recording.startedAt),
    });
    onImported(sessionId);
    return null;
  }

  /** Resolves to the step that needs the user's answer, or to null when none does. */
  async function importFile(signal: AbortSignal): Promise<ImportStep | null> {
    const file = await services.files.pickFile();
    if (file === null) return null;
    const recording = await readRecording(file, signal, (fraction) => {
      if (!signal.aborted) setStep({ name: 'reading', fileName: file.name, fraction });
    });
    if (resolveSessionId(storage, recording.id, 'import').status === 'duplicate')
      return { name: 'duplicate' };
    const { isTooOld, removedSessions } = await previewRetention(storage, recording.startedAt);
    if (isTooOld) return { name: 'tooOld' };
    const hasWaves = computeSessionTotals(recording.details.rides).waveCount > 0;
    if (!hasWaves || removedSessions.length > 0)
      return { name: 'confirming', recording, hasWaves, removedSessions };
    return signal.aborted ? null : saveRecording(recording);
  }

  async function runTask(task: (signal: AbortSignal) => Promise<ImportStep | null>): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const nextStep = await task(signal).catch((error: unknown): ImportStep => ({
      name: 'failed',
      error,
    }));
    if (!signal.aborted) setStep(nextStep);
  }

  return {
    step,
    startImport: () => void runTask(importFile),
    confirmImport: (recording) => void runTask(() => saveRecording(recording)),
    closeImport: () => {
      // A write cannot be cancelled, and its failure must be shown.
      if (step?.name === 'saving') return;
      controllerRef.current?.abort();
      setStep(null);
    },
  };
}
