import { defineMessages } from '../defineMessages';

/** Part of the `sessions` namespace: the Session screen and its Overview tab. */
export const sessionOverview = defineMessages({
  en: {
    tabs: { label: 'Session', overview: 'Overview', waves: 'Waves', insights: 'Insights' },
    totals: {
      sessions: 'Sessions',
      hours: 'Hours',
      waves: 'Waves',
      longestRide: 'Longest ride',
      topSpeed: 'Top speed',
      distance: 'Distance',
    },
    conditions: {
      title: 'Conditions',
      pending: 'Swell, wind, tide and water temperature will appear once they’ve downloaded.',
      unavailable: 'We have no conditions for this spot and time.',
      noSpot: 'Choose a spot below to see its swell, wind, tide and water temperature.',
      measured: 'Measured by your watch',
      measuredNote: 'A wrist sensor reads the water a little warm.',
    },
    rating: { title: 'How was it?', label: 'Rating', clearHint: 'Clears the rating' },
    note: {
      label: 'Note',
      placeholder: 'Board, crowd, the one to remember…',
      saved: 'Saved',
      save: 'Save note',
      tooLong_one: 'This note is too long. Remove {{count}} character to save it.',
      tooLong_other: 'This note is too long. Remove {{count}} characters to save it.',
      unsavedTitle: 'Your note isn’t saved',
      discard: 'Discard changes',
      keepEditing: 'Keep editing',
    },
    detailsTitle: 'Spot and backup',
    spot: {
      change: 'Change spot',
      title: 'Where did you surf?',
      search: 'Search by name or region',
      current: 'Current',
      clear: 'My spot isn’t listed',
      noMatch: 'No spots found',
      noMatchHint: 'Check the spelling, or try a region such as Lombok.',
    },
    deletion: {
      action: 'Delete session',
      title: 'Delete this session?',
      guestMessage:
        'Its waves, tracks, stars and note will be removed from this phone. This can’t be undone.',
      accountMessage:
        'Its waves, tracks, stars and note will be removed from this phone and your account. This can’t be undone.',
      confirm: 'Delete',
    },
  },
  id: {
    tabs: { label: 'Sesi', overview: 'Ringkasan', waves: 'Ombak', insights: 'Analisis' },
    totals: {
      sessions: 'Sesi',
      hours: 'Jam',
      waves: 'Ombak',
      longestRide: 'Terlama',
      topSpeed: 'Tercepat',
      distance: 'Jarak',
    },
    conditions: {
      title: 'Kondisi',
      pending: 'Swell, angin, pasang surut, dan suhu air akan muncul setelah diunduh.',
      unavailable: 'Kami tidak punya data kondisi untuk spot dan waktu ini.',
      noSpot: 'Pilih spot di bawah untuk melihat swell, angin, pasang surut, dan suhu airnya.',
      measured: 'Diukur jam tanganmu',
      measuredNote: 'Sensor di pergelangan membaca suhu air sedikit lebih hangat.',
    },
    rating: { title: 'Bagaimana sesinya?', label: 'Penilaian', clearHint: 'Menghapus penilaian' },
    note: {
      label: 'Catatan',
      placeholder: 'Papan, keramaian, ombak paling berkesan…',
      saved: 'Tersimpan',
      save: 'Simpan catatan',
      tooLong_one: 'Catatan ini terlalu panjang. Hapus {{count}} karakter untuk menyimpannya.',
      tooLong_other: 'Catatan ini terlalu panjang. Hapus {{count}} karakter untuk menyimpannya.',
      unsavedTitle: 'Catatanmu belum tersimpan',
      discard: 'Buang perubahan',
      keepEditing: 'Lanjut menulis',
    },
    detailsTitle: 'Spot dan cadangan',
    spot: {
      change: 'Ganti spot',
      title: 'Di mana kamu berselancar?',
      search: 'Cari spot atau daerah',
      current: 'Saat ini',
      clear: 'Spotku tidak ada di daftar',
      noMatch: 'Spot tidak ditemukan',
      noMatchHint: 'Periksa ejaannya, atau coba nama daerah seperti Lombok.',
    },
    deletion: {
      action: 'Hapus sesi',
      title: 'Hapus sesi ini?',
      guestMessage:
        'Ombak, jejak GPS, bintang, dan catatannya akan dihapus dari ponsel ini. Tindakan ini tidak bisa dibatalkan.',
      accountMessage:
        'Ombak, jejak GPS, bintang, dan catatannya akan dihapus dari ponsel ini dan akunmu. Tindakan ini tidak bisa dibatalkan.',
      confirm: 'Hapus',
    },
  },
});
