import { defineMessages } from '../defineMessages';

/** Part of the `sessions` namespace: tracks, the Waves and Insights tabs, and Wave Replay. */
export const sessionWaves = defineMessages({
  en: {
    tracks: {
      mapLabel: 'Map of this session’s waves',
      replayLongest: 'Replay the longest wave',
      downloading: 'Downloading your waves',
      failed: 'Couldn’t load your waves',
      offline: {
        title: 'Waves not available offline',
        message: 'They’re in your account, and will download when you have signal.',
      },
      missing: {
        title: 'Waves not available',
        message: 'We couldn’t read this session’s waves. Its totals are still here.',
      },
      erased: {
        title: 'GPS tracks erased',
        message: 'You erased these tracks. Each wave keeps its time, distance and speed.',
      },
      noWaves: {
        title: 'No waves counted',
        message: 'A wave is a ride of at least 3 seconds. Your time in the water still counts.',
      },
    },
    highlights: { longest: 'Longest', fastest: 'Fastest' },
    waves: {
      title: 'Wave {{number}}',
      replayHint: 'Opens the replay',
      exclude: 'Not a wave',
      excluded: 'Moved to Not counted.',
      restore: 'Count as a wave',
      restored: 'Counted as a wave.',
      notCounted: 'Not counted',
      exclusionReasons: {
        transport: 'Looks like a boat or scooter',
        paddling: 'Looks like paddling',
        gpsError: 'Looks like a GPS glitch',
        removedByUser: 'Removed by you',
      },
    },
    insights: {
      strokes: 'Paddle strokes',
      perStroke: 'Per stroke',
      strokeDefinition:
        'A stroke is one full cycle of the arm that wears your watch. Only the distance you paddle counts, not your rides.',
      noMotionData: 'This recording has no wrist motion, so strokes can’t be counted.',
      speedChart: 'Top speed per wave ({{unit}})',
      noWaves: 'There are no waves to compare in this session.',
      duration: 'Session time',
      activities: {
        riding: 'Riding',
        paddling: 'Paddling',
        waiting: 'Waiting',
        transport: 'Boat or scooter',
      },
      paddlingFromSpeed: 'Paddling time is estimated from your speed.',
    },
    replay: {
      title: 'Wave {{number}} of {{total}}',
      mapLabel: 'Map of this ride, coloured by speed',
      sliderLabel: 'Position in the ride',
      speed: 'Speed',
      distance: 'Distance',
      time: 'Time',
      play: 'Play',
      pause: 'Pause',
      previous: 'Previous wave',
      next: 'Next wave',
    },
  },
  id: {
    tracks: {
      mapLabel: 'Peta ombak sesi ini',
      replayLongest: 'Putar ulang ombak terlama',
      downloading: 'Mengunduh ombakmu',
      failed: 'Ombakmu gagal dimuat',
      offline: {
        title: 'Ombak tidak tersedia offline',
        message: 'Datanya ada di akunmu dan akan diunduh saat ada sinyal.',
      },
      missing: {
        title: 'Ombak tidak tersedia',
        message: 'Data ombak sesi ini tidak bisa dibaca. Totalnya tetap ada.',
      },
      erased: {
        title: 'Jejak GPS sudah dihapus',
        message: 'Kamu menghapus jejak ini. Waktu, jarak, dan kecepatan tiap ombak tetap ada.',
      },
      noWaves: {
        title: 'Tidak ada ombak terhitung',
        message:
          'Ombak dihitung jika kamu meluncur setidaknya 3 detik. Waktumu di air tetap tercatat.',
      },
    },
    highlights: { longest: 'Terlama', fastest: 'Tercepat' },
    waves: {
      title: 'Ombak {{number}}',
      replayHint: 'Membuka tayangan ulang',
      exclude: 'Bukan ombak',
      excluded: 'Dipindahkan ke Tidak dihitung.',
      restore: 'Hitung sebagai ombak',
      restored: 'Dihitung sebagai ombak.',
      notCounted: 'Tidak dihitung',
      exclusionReasons: {
        transport: 'Sepertinya perahu atau motor',
        paddling: 'Sepertinya mendayung',
        gpsError: 'Sepertinya gangguan GPS',
        removedByUser: 'Kamu tandai bukan ombak',
      },
    },
    insights: {
      strokes: 'Kayuhan',
      perStroke: 'Per kayuhan',
      strokeDefinition:
        'Satu kayuhan adalah satu putaran penuh lengan yang memakai jam. Hanya jarak saat mendayung yang dihitung, bukan saat meluncur.',
      noMotionData:
        'Rekaman ini tidak memuat gerakan pergelangan, jadi kayuhan tidak bisa dihitung.',
      speedChart: 'Kecepatan puncak per ombak ({{unit}})',
      noWaves: 'Tidak ada ombak untuk dibandingkan di sesi ini.',
      duration: 'Durasi sesi',
      activities: {
        riding: 'Meluncur',
        paddling: 'Mendayung',
        waiting: 'Menunggu',
        transport: 'Perahu atau motor',
      },
      paddlingFromSpeed: 'Waktu mendayung diperkirakan dari kecepatanmu.',
    },
    replay: {
      title: 'Ombak {{number}} dari {{total}}',
      mapLabel: 'Peta lintasan ini, diwarnai menurut kecepatan',
      sliderLabel: 'Posisi di lintasan',
      speed: 'Kecepatan',
      distance: 'Jarak',
      time: 'Waktu',
      play: 'Putar',
      pause: 'Jeda',
      previous: 'Ombak sebelumnya',
      next: 'Ombak berikutnya',
    },
  },
});
