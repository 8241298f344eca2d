import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_RIDE_COUNT,
  MAX_SESSION_DURATION_S,
  type FileImportErrorReason,
} from '@alun/core';
import { defineMessages } from '../defineMessages';

const MAX_SIZE_MB = MAX_IMPORT_BYTE_COUNT / 1e6;
const MAX_DURATION_H = MAX_SESSION_DURATION_S / 3600;

export const fileImport = defineMessages({
  en: {
    action: 'Import a surf',
    emptyAction: 'Import a file',
    formats: 'GPX, TCX or FIT from Garmin, Suunto, Coros, Polar and other GPS watches',
    titles: {
      reading: 'Counting your waves',
      saving: 'Saving your session',
      confirming: 'Import this file?',
      duplicate: 'Already imported',
      tooOld: 'Too old for Free',
      failed: 'Couldn’t import this file',
    },
    noWaves: 'We found no waves in this file. It may be a run, a swim or a flat day.',
    removes:
      'Free keeps your last {{limit}} sessions. Importing this one removes {{sessions}} from this phone.',
    duplicate: 'This recording is already one of your sessions, so nothing was added.',
    tooOld:
      'Free keeps your last {{limit}} sessions, and this surf is older than all of them. Import it again with Pro, or after deleting a newer session.',
    confirm: 'Import anyway',
    chooseFile: 'Choose a file',
    errors: {
      unsupportedFormat:
        'This isn’t a GPX, TCX or FIT file. Export the surf from your watch’s app in one of those formats.',
      compressed:
        'This file is a ZIP or GZ archive. Unzip it, then choose the GPX, TCX or FIT file inside.',
      truncated: 'This file is incomplete: it ends too early. Export or download it again.',
      corrupt: 'This file is damaged. Export it again from your watch’s app.',
      noTimes:
        'This track has no times, so waves can’t be counted. Export the recorded activity, not a route.',
      noPositions: 'This file has no GPS positions. Record your surf with GPS turned on.',
      tooLarge: `This file is larger than ${MAX_SIZE_MB} MB. Export just one surf, or use the smaller FIT format.`,
      tooLong: `This recording is longer than ${MAX_DURATION_H} hours. Trim it to one surf, then export it again.`,
      tooManyWaves: `This recording has more riding than one session can hold (at most ${MAX_RIDE_COUNT} waves). Split it, then import each part.`,
    } satisfies Record<FileImportErrorReason, string>,
  },
  id: {
    action: 'Impor sesi',
    emptyAction: 'Impor file',
    formats: 'GPX, TCX, atau FIT dari Garmin, Suunto, Coros, Polar, dan jam GPS lainnya',
    titles: {
      reading: 'Menghitung ombakmu',
      saving: 'Menyimpan sesimu',
      confirming: 'Impor file ini?',
      duplicate: 'Sudah diimpor',
      tooOld: 'Terlalu lama untuk paket gratis',
      failed: 'File ini gagal diimpor',
    },
    noWaves:
      'Kami tidak menemukan ombak di file ini. Mungkin ini rekaman lari, renang, atau hari tanpa ombak.',
    removes:
      'Paket gratis menyimpan {{limit}} sesi terakhir. Mengimpor sesi ini akan menghapus {{sessions}} dari ponsel ini.',
    duplicate: 'Rekaman ini sudah ada di daftar sesimu, jadi tidak ada yang ditambahkan.',
    tooOld:
      'Paket gratis menyimpan {{limit}} sesi terakhir, dan sesi ini lebih lama dari semuanya. Impor lagi dengan Pro, atau setelah menghapus sesi yang lebih baru.',
    confirm: 'Tetap impor',
    chooseFile: 'Pilih file',
    errors: {
      unsupportedFormat:
        'Ini bukan file GPX, TCX, atau FIT. Ekspor sesimu dari aplikasi jam dalam salah satu format itu.',
      compressed:
        'File ini berupa arsip ZIP atau GZ. Ekstrak dulu, lalu pilih file GPX, TCX, atau FIT di dalamnya.',
      truncated: 'File ini tidak lengkap karena terpotong. Ekspor atau unduh lagi.',
      corrupt: 'File ini rusak. Ekspor lagi dari aplikasi jammu.',
      noTimes:
        'Jejak ini tidak memuat waktu, jadi ombak tidak bisa dihitung. Ekspor aktivitas yang direkam, bukan rute.',
      noPositions: 'File ini tidak memuat posisi GPS. Rekam sesimu dengan GPS menyala.',
      tooLarge: `File ini lebih besar dari ${MAX_SIZE_MB} MB. Ekspor satu sesi saja, atau pakai format FIT yang lebih kecil.`,
      tooLong: `Rekaman ini lebih dari ${MAX_DURATION_H} jam. Potong menjadi satu sesi, lalu ekspor lagi.`,
      tooManyWaves: `Rekaman ini melebihi kapasitas satu sesi (maksimal ${MAX_RIDE_COUNT} ombak). Bagi rekamannya, lalu impor tiap bagian.`,
    },
  },
});
