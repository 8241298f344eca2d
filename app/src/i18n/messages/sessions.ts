import { defineMessages } from '../defineMessages';
import { sessionOverview } from './sessionOverview';
import { sessionWaves } from './sessionWaves';

export const sessions = defineMessages({
  en: {
    ...sessionOverview.en,
    ...sessionWaves.en,
    noSpot: 'Unknown spot',
    waveUnit_one: 'wave',
    waveUnit_other: 'waves',
    longestRide: 'Longest {{duration}}',
    starCount_one: '{{count}} star',
    starCount_other: '{{count}} stars',
    empty: {
      title: 'Start a session on your watch.',
      message: 'Alun counts your waves while you surf, and shows them here afterwards.',
    },
    history: {
      downloading: 'Still downloading your history, so some sessions may not be included yet.',
      offline:
        'Some sessions in your account may not be included yet. They’ll download when you’re online.',
      failed: 'Couldn’t download your history, so some sessions may not be included yet.',
    },
    retentionWarning:
      'Free keeps your last {{limit}} sessions. Your next one removes {{sessions}} from this phone.',
    sessionReference: '{{spot}} ({{date}})',
    olderSessions: '{{count}} older sessions',
    hidden_one: '{{count}} older session is kept, and shows with Pro.',
    hidden_other: '{{count}} older sessions are kept, and show with Pro.',
    unreadable_one:
      '{{count}} session on this phone can’t be read. It hasn’t been deleted. Check for an app update.',
    unreadable_other:
      '{{count}} sessions on this phone can’t be read. They haven’t been deleted. Check for an app update.',
    seePro: 'See Pro',
    backup: {
      uploaded: { label: 'Backed up', message: 'This session is saved in your account.' },
      queued: { label: 'Backing up', message: 'This session is on its way to your account.' },
      offline: {
        label: 'Waiting for signal',
        message: 'Saved on this phone. We’ll back it up when you’re online.',
      },
      consentRequired: {
        label: 'Backup is off',
        action: 'Open Your Data',
        message: 'Allow backup in Your Data to save this session to your account.',
      },
      failed: {
        label: 'Backup failed',
        action: 'Retry backup',
        message: 'This session is safe on this phone, and we’ll keep trying.',
      },
      signedOut: {
        label: 'On this phone',
        action: 'Sign in',
        message: 'Sign in to back up the sessions that you rate or write about.',
      },
      notQueued: {
        label: 'On this phone',
        message: 'Add stars or a note to back it up. Pro backs up every session.',
      },
    },
  },
  id: {
    ...sessionOverview.id,
    ...sessionWaves.id,
    noSpot: 'Spot tidak dikenal',
    waveUnit_one: 'ombak',
    waveUnit_other: 'ombak',
    longestRide: 'Terlama {{duration}}',
    starCount_one: '{{count}} bintang',
    starCount_other: '{{count}} bintang',
    empty: {
      title: 'Mulai sesi di jam tanganmu.',
      message: 'Alun menghitung ombak selagi kamu berselancar, lalu menampilkannya di sini.',
    },
    history: {
      downloading: 'Riwayatmu masih diunduh, jadi sebagian sesi mungkin belum masuk.',
      offline: 'Sebagian sesi di akunmu mungkin belum masuk. Sesi akan diunduh saat kamu online.',
      failed: 'Riwayatmu gagal diunduh, jadi sebagian sesi mungkin belum masuk.',
    },
    retentionWarning:
      'Paket gratis menyimpan {{limit}} sesi terakhir. Sesi baru menghapus {{sessions}} dari ponsel ini.',
    sessionReference: '{{spot}} ({{date}})',
    olderSessions: '{{count}} sesi lama',
    hidden_one: '{{count}} sesi lama tetap disimpan dan tampil dengan Pro.',
    hidden_other: '{{count}} sesi lama tetap disimpan dan tampil dengan Pro.',
    unreadable_one:
      '{{count}} sesi di ponsel ini tidak bisa dibaca, tetapi tidak dihapus. Periksa pembaruan aplikasi.',
    unreadable_other:
      '{{count}} sesi di ponsel ini tidak bisa dibaca, tetapi tidak dihapus. Periksa pembaruan aplikasi.',
    seePro: 'Lihat Pro',
    backup: {
      uploaded: { label: 'Dicadangkan', message: 'Sesi ini tersimpan di akunmu.' },
      queued: { label: 'Mencadangkan', message: 'Sesi ini sedang dikirim ke akunmu.' },
      offline: {
        label: 'Menunggu sinyal',
        message: 'Tersimpan di ponsel ini. Kami akan mencadangkannya saat kamu online.',
      },
      consentRequired: {
        label: 'Pencadangan nonaktif',
        action: 'Buka Data Kamu',
        message: 'Izinkan pencadangan di Data Kamu untuk menyimpan sesi ini ke akunmu.',
      },
      failed: {
        label: 'Gagal dicadangkan',
        action: 'Cadangkan lagi',
        message: 'Sesi ini aman di ponsel ini, dan kami akan terus mencoba.',
      },
      signedOut: {
        label: 'Di ponsel ini',
        action: 'Masuk',
        message: 'Masuk untuk mencadangkan sesi yang kamu beri bintang atau catatan.',
      },
      notQueued: {
        label: 'Di ponsel ini',
        message: 'Beri bintang atau catatan untuk mencadangkannya. Pro mencadangkan semua sesi.',
      },
    },
  },
});
