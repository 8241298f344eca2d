import { defineMessages } from '../defineMessages';

export const accountDataActions = defineMessages({
  en: {
    consent: {
      title: 'Back up your sessions?',
      message:
        'Alun will store your sessions in your account, so that you can get them back on a new phone. That includes GPS tracks, fitness data, ratings and notes.',
      withdrawalHint: 'You can change your mind at any time in Your Data.',
      readPolicy: 'Read the privacy policy',
      allow: 'Allow backup',
      decline: 'Not now',
    },
    withdrawal: {
      title: 'Turn off backup?',
      message:
        'Alun copies your sessions to this phone, then removes them all from our servers. After that, they can’t be restored if you lose the phone.',
      confirm: 'Turn off and remove',
      progress_one: '{{count}} session copied to this phone',
      progress_other: '{{count}} sessions copied to this phone',
      done: 'Backup is off. Your sessions are on this phone.',
    },
    export: {
      title: 'Export',
      description:
        'Get everything in one ZIP file: JSON for each category and a GPX track for each session. Free on every plan.',
      start: 'Export my data',
      first: 'Export my data first',
      startPhoneOnly: 'Export only what’s on this phone',
      cancel: 'Cancel export',
      preparing: 'Gathering your data',
      progress: 'Session {{exportedCount}} of {{totalCount}}',
      complete_one: 'Export created with {{count}} session.',
      complete_other: 'Export created with {{count}} sessions.',
      phoneOnly_one:
        'Export created with {{count}} session from this phone. Your account may hold more, so export again when you’re online.',
      phoneOnly_other:
        'Export created with {{count}} sessions from this phone. Your account may hold more, so export again when you’re online.',
    },
    erasure: {
      pending: 'Done on this phone. Your account and other devices follow at the next sync.',
      tracks: {
        action: 'Erase GPS tracks',
        title: 'Erase all GPS tracks?',
        message:
          'Every session so far loses its map and wave replays, in your account and on all your devices. Spots, wave counts, speeds and distances stay. This can’t be undone.',
        confirm: 'Erase tracks',
        done: 'GPS tracks erased.',
      },
      reviews: {
        action: 'Clear notes and ratings',
        title: 'Clear all notes and ratings?',
        message:
          'Every session loses its note and stars, in your account and on all your devices. The sessions stay. This can’t be undone.',
        confirm: 'Clear all',
        done: 'Notes and ratings cleared.',
      },
      workouts: {
        action: 'Remove Alun’s workouts',
        instructions:
          'In the Health app, tap your picture, then Apps, Alun and Data from Alun, and delete the workouts.',
        title: 'Remove Alun’s workouts?',
        message:
          'Every workout that Alun saved is removed from Health Connect. Your sessions stay in Alun.',
        confirm: 'Remove workouts',
        done: 'Workouts removed.',
      },
      guestData: {
        action: 'Delete my data from this phone',
        title: 'Delete your data?',
        message:
          'The sessions and favourites you saved without an account are deleted from this phone and your watch. There’s no backup, so this can’t be undone.',
        confirm: 'Delete data',
        done: 'Your sessions and favourites were deleted.',
      },
    },
    deletion: {
      title: 'Delete account',
      introduction:
        'This removes your account and everything in it from our servers and this phone, including sessions that aren’t backed up. It can’t be undone.',
      billing:
        'Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google Play, or you’ll still be charged.',
      removed: 'What goes',
      retained: 'What stays',
      retainedOnDevices:
        'Workouts in {{provider}}, files you exported, and sessions that your watch hasn’t sent yet stay with you.',
      retainedOnServer:
        'We keep a hash of your account ID for {{dayCount}} days, to block late uploads and to tell your other phones to erase their copies. Server logs expire by themselves.',
      start: 'Delete my account',
      confirmTitle: 'Delete your account for good?',
      confirmMessage:
        'Nobody can bring it back. Unless you’ve just signed in, we’ll ask you to confirm that it’s you.',
      confirm: 'Delete for good',
      doneTitle: 'Your account is deleted',
      doneMessage:
        'If you have a subscription, cancel it in your app store. Forecasts and wave counting still work without an account.',
      continue: 'Back to Home',
    },
  },
  id: {
    consent: {
      title: 'Cadangkan sesimu?',
      message:
        'Alun akan menyimpan sesimu di akunmu agar bisa dipulihkan di ponsel baru. Ini mencakup jejak GPS, data kebugaran, nilai, dan catatan.',
      withdrawalHint: 'Kamu bisa mengubahnya kapan saja di Data Kamu.',
      readPolicy: 'Baca kebijakan privasi',
      allow: 'Izinkan pencadangan',
      decline: 'Nanti saja',
    },
    withdrawal: {
      title: 'Matikan pencadangan?',
      message:
        'Alun menyalin sesimu ke ponsel ini, lalu menghapus semuanya dari server kami. Setelah itu, sesi tidak bisa dipulihkan jika ponselmu hilang.',
      confirm: 'Matikan dan hapus',
      progress_one: '{{count}} sesi disalin ke ponsel ini',
      progress_other: '{{count}} sesi disalin ke ponsel ini',
      done: 'Pencadangan nonaktif. Sesimu ada di ponsel ini.',
    },
    export: {
      title: 'Ekspor',
      description:
        'Dapatkan semuanya dalam satu file ZIP: JSON untuk tiap kategori dan jejak GPX untuk tiap sesi. Gratis di semua paket.',
      start: 'Ekspor dataku',
      first: 'Ekspor dataku dulu',
      startPhoneOnly: 'Ekspor yang ada di ponsel ini saja',
      cancel: 'Batalkan ekspor',
      preparing: 'Mengumpulkan datamu',
      progress: 'Sesi {{exportedCount}} dari {{totalCount}}',
      complete_one: 'Ekspor berisi {{count}} sesi sudah dibuat.',
      complete_other: 'Ekspor berisi {{count}} sesi sudah dibuat.',
      phoneOnly_one:
        'Ekspor berisi {{count}} sesi dari ponsel ini sudah dibuat. Akunmu mungkin menyimpan lebih banyak, jadi ekspor lagi saat online.',
      phoneOnly_other:
        'Ekspor berisi {{count}} sesi dari ponsel ini sudah dibuat. Akunmu mungkin menyimpan lebih banyak, jadi ekspor lagi saat online.',
    },
    erasure: {
      pending:
        'Selesai di ponsel ini. Akun dan perangkat lainmu menyusul pada sinkronisasi berikutnya.',
      tracks: {
        action: 'Hapus jejak GPS',
        title: 'Hapus semua jejak GPS?',
        message:
          'Peta dan putar ulang ombak dari semua sesi sejauh ini akan hilang, di akun dan semua perangkatmu. Spot, jumlah ombak, kecepatan, dan jarak tetap ada. Ini tidak bisa dibatalkan.',
        confirm: 'Hapus jejak',
        done: 'Jejak GPS dihapus.',
      },
      reviews: {
        action: 'Hapus catatan dan nilai',
        title: 'Hapus semua catatan dan nilai?',
        message:
          'Catatan dan bintang dari semua sesi akan hilang, di akun dan semua perangkatmu. Sesinya tetap ada. Ini tidak bisa dibatalkan.',
        confirm: 'Hapus semua',
        done: 'Catatan dan nilai dihapus.',
      },
      workouts: {
        action: 'Hapus olahraga dari Alun',
        instructions:
          'Di app Kesehatan, ketuk fotomu, lalu App, Alun, dan Data dari Alun, kemudian hapus olahraganya.',
        title: 'Hapus olahraga dari Alun?',
        message:
          'Semua olahraga yang disimpan Alun dihapus dari Health Connect. Sesimu tetap ada di Alun.',
        confirm: 'Hapus olahraga',
        done: 'Olahraga dihapus.',
      },
      guestData: {
        action: 'Hapus dataku dari ponsel ini',
        title: 'Hapus datamu?',
        message:
          'Sesi dan favorit yang kamu simpan tanpa akun dihapus dari ponsel ini dan jammu. Tidak ada cadangan, jadi ini tidak bisa dibatalkan.',
        confirm: 'Hapus data',
        done: 'Sesi dan favoritmu sudah dihapus.',
      },
    },
    deletion: {
      title: 'Hapus akun',
      introduction:
        'Akunmu dan semua isinya akan dihapus dari server kami dan ponsel ini, termasuk sesi yang belum dicadangkan. Ini tidak bisa dibatalkan.',
      billing:
        'Menghapus akun tidak membatalkan langganan. Batalkan di App Store atau Google Play agar kamu tidak terus ditagih.',
      removed: 'Yang dihapus',
      retained: 'Yang tetap ada',
      retainedOnDevices:
        'Olahraga di {{provider}}, file yang kamu ekspor, dan sesi yang belum dikirim jammu tetap ada padamu.',
      retainedOnServer:
        'Kami menyimpan hash ID akunmu selama {{dayCount}} hari untuk menolak unggahan yang terlambat dan meminta ponselmu yang lain menghapus salinannya. Log server kedaluwarsa sendiri.',
      start: 'Hapus akunku',
      confirmTitle: 'Hapus akunmu selamanya?',
      confirmMessage:
        'Akun tidak bisa dipulihkan oleh siapa pun. Kami akan memintamu memastikan ini kamu, kecuali kamu baru saja masuk.',
      confirm: 'Hapus selamanya',
      doneTitle: 'Akunmu sudah dihapus',
      doneMessage:
        'Jika kamu berlangganan, batalkan di toko aplikasimu. Prakiraan dan penghitung ombak tetap bisa dipakai tanpa akun.',
      continue: 'Kembali ke Beranda',
    },
  },
});
