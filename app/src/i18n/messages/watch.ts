import { defineMessages } from '../defineMessages';

export const watch = defineMessages({
  en: {
    title: 'Watch',
    status: {
      checking: { label: 'Checking…', description: 'Looking for your watch.' },
      unsupported: {
        label: 'Import only',
        description:
          'The watch app needs an iPhone and an Apple Watch. On this phone, import the file from any GPS watch.',
      },
      notPaired: {
        label: 'Not paired',
        description: 'Pair your Apple Watch in the Watch app on this iPhone.',
      },
      appNotInstalled: {
        label: 'App not installed',
        description: 'Open the Watch app on this iPhone and install Alun under Available Apps.',
      },
      paired: {
        label: 'Paired',
        description:
          'Sessions stay on your watch until it’s near this phone, then arrive by themselves.',
      },
      reachable: {
        label: 'Connected',
        description: 'Sessions arrive by themselves when you end them. No signal needed.',
      },
    },
    steps: {
      heading: 'How to record',
      start: {
        title: 'Start on the beach',
        text: 'Open Alun on your watch, check the spot and tap Start. Your phone can stay behind.',
      },
      surf: {
        title: 'Just surf',
        text: 'Waves count by themselves. Your watch shows each one after the ride.',
      },
      end: {
        title: 'End on dry land',
        text: 'Hold the Digital Crown to turn off Water Lock, then tap End.',
      },
    },
    devices: {
      heading: 'Which watches work',
      apple: {
        title: 'Apple Watch with an iPhone',
        text: 'Counts waves and paddle strokes live. Models with a water sensor also measure the temperature.',
      },
      other: {
        title: 'Garmin, Suunto, Coros and others',
        text: 'Export your surf as a GPX, TCX or FIT file, then import it under Sessions.',
      },
    },
    arrival: {
      single_one: 'New session from your watch: {{count}} wave.',
      single_other: 'New session from your watch: {{count}} waves.',
      multiple: '{{sessionCount}} new sessions from your watch.',
      otherAccount:
        'A watch session was saved for the account that recorded it. Sign in to that account to see it.',
      guest:
        'A watch session from before you signed in has arrived. Move it into your account under Profile → Account.',
    },
    failures: {
      heading: 'Needs attention',
      watchFileCorrupt: {
        title: 'A session arrived damaged',
        text: 'Your watch still has it. Open Alun on your watch near this phone to send it again.',
      },
      watchFileVersionUnsupported: {
        title: 'A session needs a newer Alun',
        text: 'Update Alun on this phone and the session will appear. It’s safe until then.',
      },
      storageWriteFailed: {
        title: 'No room to save a session',
        text: 'Free up some storage on this phone, then try again. Your watch still has it.',
      },
      unknown: {
        title: 'A session couldn’t be opened',
        text: 'Your watch still has it. Try again in a moment.',
      },
      discard: 'Remove damaged copy',
      discardTitle: 'Remove the damaged copy?',
      discardMessage:
        'Only the copy on this phone is removed. Your watch keeps the session and will send it again.',
      discardConfirm: 'Remove',
    },
    errors: {
      watchFileNotReceived:
        'Couldn’t receive a session. It’s still on your watch. Free up some storage, then open Alun on the watch.',
      watchFileNotStored:
        'Couldn’t save a session from your watch. It’s still on the watch. See Profile → Watch.',
    },
  },
  id: {
    title: 'Jam Tangan',
    status: {
      checking: { label: 'Memeriksa…', description: 'Mencari jam tanganmu.' },
      unsupported: {
        label: 'Hanya impor',
        description:
          'Aplikasi jam memerlukan iPhone dan Apple Watch. Di ponsel ini, impor file dari jam GPS apa pun.',
      },
      notPaired: {
        label: 'Belum dipasangkan',
        description: 'Pasangkan Apple Watch lewat aplikasi Watch di iPhone ini.',
      },
      appNotInstalled: {
        label: 'Belum diinstal',
        description:
          'Buka aplikasi Watch di iPhone ini, lalu instal Alun dari daftar aplikasi yang tersedia.',
      },
      paired: {
        label: 'Dipasangkan',
        description:
          'Sesi tersimpan di jam, lalu terkirim otomatis saat jam dekat dengan ponsel ini.',
      },
      reachable: {
        label: 'Terhubung',
        description: 'Sesi terkirim otomatis begitu kamu mengakhirinya. Tidak perlu sinyal.',
      },
    },
    steps: {
      heading: 'Cara merekam',
      start: {
        title: 'Mulai di pantai',
        text: 'Buka Alun di jam, periksa spotnya, lalu ketuk Mulai. Ponsel boleh ditinggal.',
      },
      surf: {
        title: 'Surfing saja',
        text: 'Ombak dihitung otomatis. Jam menampilkan hasilnya setelah tiap ombak.',
      },
      end: {
        title: 'Akhiri di darat',
        text: 'Tahan Digital Crown untuk mematikan Kunci Air, lalu ketuk Selesai.',
      },
    },
    devices: {
      heading: 'Jam yang didukung',
      apple: {
        title: 'Apple Watch dengan iPhone',
        text: 'Menghitung ombak dan kayuhan secara langsung. Model dengan sensor air juga mengukur suhunya.',
      },
      other: {
        title: 'Garmin, Suunto, Coros, dan lainnya',
        text: 'Ekspor sesimu sebagai file GPX, TCX, atau FIT, lalu impor di tab Sesi.',
      },
    },
    arrival: {
      single_one: 'Sesi baru dari jam tanganmu: {{count}} ombak.',
      single_other: 'Sesi baru dari jam tanganmu: {{count}} ombak.',
      multiple: '{{sessionCount}} sesi baru dari jam tanganmu.',
      otherAccount:
        'Sesi dari jam disimpan untuk akun yang merekamnya. Masuk ke akun itu untuk melihatnya.',
      guest:
        'Ada sesi dari jam yang direkam sebelum kamu masuk. Pindahkan ke akunmu lewat Profil → Akun.',
    },
    failures: {
      heading: 'Perlu perhatian',
      watchFileCorrupt: {
        title: 'Ada sesi yang rusak saat dikirim',
        text: 'Sesinya masih ada di jam. Buka Alun di jam dekat ponsel ini untuk mengirim ulang.',
      },
      watchFileVersionUnsupported: {
        title: 'Ada sesi yang perlu Alun terbaru',
        text: 'Perbarui Alun di ponsel ini agar sesinya muncul. Sesi itu tetap aman.',
      },
      storageWriteFailed: {
        title: 'Tidak ada ruang untuk menyimpan sesi',
        text: 'Kosongkan sebagian penyimpanan ponsel ini, lalu coba lagi. Sesinya masih ada di jam.',
      },
      unknown: {
        title: 'Ada sesi yang tidak bisa dibuka',
        text: 'Sesinya masih ada di jam. Coba lagi sebentar lagi.',
      },
      discard: 'Hapus salinan rusak',
      discardTitle: 'Hapus salinan yang rusak?',
      discardMessage:
        'Hanya salinan di ponsel ini yang dihapus. Jam tetap menyimpan sesinya dan akan mengirim ulang.',
      discardConfirm: 'Hapus',
    },
    errors: {
      watchFileNotReceived:
        'Tidak bisa menerima sesi. Sesinya masih ada di jam. Kosongkan sebagian penyimpanan, lalu buka Alun di jam.',
      watchFileNotStored:
        'Tidak bisa menyimpan sesi dari jam. Sesinya masih ada di jam. Lihat Profil → Jam Tangan.',
    },
  },
});
