import { DEFAULT_SETTINGS, type WatchContext } from '@alun/core';
import { defineMessages } from '@/i18n/defineMessages';
import { createFormatter, type Formatter } from '@/i18n/formatter';

const MESSAGES = defineMessages({
  en: {
    start: 'Start',
    spot: 'Spot',
    noSpot: 'No spot',
    waterEstimate: 'Water, estimated',
    waitingForGps: 'Waiting for GPS',
    waves: 'Waves',
    wave: 'Wave',
    end: 'End',
    endQuestion: 'End session?',
    endAndSave: 'End and save',
    keepSurfing: 'Keep surfing',
    saved: 'Session saved',
    limitReached: 'Saved: limit reached',
    watchOnly: 'Waiting for phone',
    onPhone: 'Sent to phone',
    done: 'Done',
  },
  id: {
    start: 'Mulai',
    spot: 'Spot',
    noSpot: 'Tanpa spot',
    waterEstimate: 'Perkiraan suhu air',
    waitingForGps: 'Menunggu GPS',
    waves: 'Ombak',
    wave: 'Ombak',
    end: 'Selesai',
    endQuestion: 'Akhiri sesi?',
    endAndSave: 'Akhiri dan simpan',
    keepSurfing: 'Lanjut surfing',
    saved: 'Sesi tersimpan',
    limitReached: 'Tersimpan: batas tercapai',
    watchOnly: 'Menunggu ponsel',
    onPhone: 'Terkirim ke ponsel',
    done: 'Tutup',
  },
});

export interface FaceLocale {
  messages: typeof MESSAGES.en;
  format: Formatter;
}

/** The watch knows the language and the units only from the phone's context. */
export function createFaceLocale(context: WatchContext | null): FaceLocale {
  const language = context?.language ?? 'en';
  return {
    messages: MESSAGES[language],
    format: createFormatter(language, context ?? DEFAULT_SETTINGS),
  };
}
