import { defineMessages } from '../defineMessages';

export const profile = defineMessages({
  en: {
    guest: { title: 'Sign in', text: 'Sync your favourites, settings and rated sessions.' },
    account: {
      title: 'Account',
      signedIn: 'Signed in',
      pending_one: '{{count}} session waiting for backup',
      pending_other: '{{count}} sessions waiting for backup',
      syncFailed: 'Couldn’t sync. Your changes are safe on this phone, and we’ll keep trying.',
    },
    plan: {
      free: 'Free plan',
      pro: 'Alun Pro',
      offer: 'Get longer forecasts and your whole history with Pro.',
    },
    settings: 'Settings',
    more: 'Data and about',
    yourData: 'Your Data',
    unreadable_one:
      '{{count}} saved item couldn’t be read. It’s kept on this phone, and an app update may open it.',
    unreadable_other:
      '{{count}} saved items couldn’t be read. They’re kept on this phone, and an app update may open them.',
    health: {
      title: 'Health',
      providers: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
      on: 'Saving workouts to {{provider}}',
      paused: 'Not saving workouts',
      accessOff: 'Health access off',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out?',
      message:
        'Your sessions are hidden on this phone until you sign in again. Any that are waiting for backup will upload then.',
    },
    units: {
      title: 'Units & Display',
      height: 'Height and distance',
      speed: 'Speed',
      temperature: 'Temperature',
      lastWave: 'Last-wave display',
      lastWaveHint: 'How long your watch shows a wave after you ride it.',
      language: 'Language',
      names: { m: 'Metres', ft: 'Feet', kmh: 'km/h', kn: 'Knots', c: '°C', f: '°F' },
    },
    about: {
      title: 'About and credits',
      meaning: 'Alun is Indonesian for ocean swell.',
      version: 'Version {{version}}',
      safety:
        'Forecasts and tides are estimates and aren’t for navigation. Check the break yourself before you paddle out.',
      contact: 'Contact',
      credits: 'Data credits',
      sources: {
        tides: 'Tides',
        waves: 'Waves',
        wind: 'Wind',
        waterTemperature: 'Water temperature',
        maps: 'Maps',
        design: 'Typeface and icons',
      },
    },
  },
  id: {
    guest: { title: 'Masuk', text: 'Sinkronkan favorit, pengaturan, dan sesi yang kamu nilai.' },
    account: {
      title: 'Akun',
      signedIn: 'Sudah masuk',
      pending_one: '{{count}} sesi menunggu dicadangkan',
      pending_other: '{{count}} sesi menunggu dicadangkan',
      syncFailed:
        'Gagal menyinkronkan. Perubahanmu aman di ponsel ini, dan kami akan terus mencoba.',
    },
    plan: {
      free: 'Paket gratis',
      pro: 'Alun Pro',
      offer: 'Dapatkan prakiraan lebih panjang dan seluruh riwayatmu dengan Pro.',
    },
    settings: 'Pengaturan',
    more: 'Data dan info',
    yourData: 'Data Kamu',
    unreadable_one:
      '{{count}} data tersimpan tidak terbaca. Data tetap ada di ponsel ini dan mungkin terbuka setelah aplikasi diperbarui.',
    unreadable_other:
      '{{count}} data tersimpan tidak terbaca. Data tetap ada di ponsel ini dan mungkin terbuka setelah aplikasi diperbarui.',
    health: {
      title: 'Kesehatan',
      providers: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
      on: 'Olahraga disimpan ke {{provider}}',
      paused: 'Olahraga tidak disimpan',
      accessOff: 'Akses kesehatan nonaktif',
    },
    signOut: {
      action: 'Keluar',
      title: 'Keluar dari akun?',
      message:
        'Sesimu disembunyikan di ponsel ini sampai kamu masuk lagi. Sesi yang menunggu dicadangkan akan diunggah saat itu.',
    },
    units: {
      title: 'Satuan & Tampilan',
      height: 'Tinggi dan jarak',
      speed: 'Kecepatan',
      temperature: 'Suhu',
      lastWave: 'Tampilan ombak terakhir',
      lastWaveHint: 'Berapa lama jammu menampilkan ombak setelah kamu menaikinya.',
      language: 'Bahasa',
      names: { m: 'Meter', ft: 'Kaki', kmh: 'km/j', kn: 'Knot', c: '°C', f: '°F' },
    },
    about: {
      title: 'Tentang dan kredit',
      meaning: 'Alun adalah gelombang panjang dari laut lepas.',
      version: 'Versi {{version}}',
      safety:
        'Prakiraan dan pasang surut hanyalah perkiraan dan bukan untuk navigasi. Periksa sendiri kondisi spot sebelum turun.',
      contact: 'Kontak',
      credits: 'Kredit data',
      sources: {
        tides: 'Pasang surut',
        waves: 'Ombak',
        wind: 'Angin',
        waterTemperature: 'Suhu air',
        maps: 'Peta',
        design: 'Huruf dan ikon',
      },
    },
  },
});
