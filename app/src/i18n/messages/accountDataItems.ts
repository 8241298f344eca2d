import { defineMessages } from '../defineMessages';

export const accountDataItems = defineMessages({
  en: {
    sessions: {
      title: 'Surf sessions',
      description:
        'Start and end times, each wave’s length and speed, paddle strokes, and the water temperature your watch measured.',
    },
    workouts: {
      title: 'Workouts',
      description:
        'The time of each watch session, and on iPhone its distance, saved as a surfing workout if you allow it.',
    },
    subscriptions: {
      title: 'Subscriptions',
      description:
        'Your plan, when each subscription started and ends, whether it renews or is a trial, and the store’s receipt.',
    },
    tracks: {
      title: 'GPS tracks',
      description:
        'Your position and speed along each ride, counted as a wave or not. The rest of your route isn’t kept after a session.',
    },
    sessionSpots: {
      title: 'Where you surfed',
      description: 'Each session’s spot, its time zone and the conditions there.',
    },
    viewedSpots: {
      title: 'Saved forecasts',
      description:
        'The forecasts of spots you opened or favourited, so that they work without signal.',
    },
    phonePosition: {
      title: 'Your phone’s position',
      description: 'Read while you use the app, if you allow it, to show the spots near you.',
    },
    email: {
      title: 'Email address',
      description:
        'Your address, whether you’ve verified it, and a hash of it that protects your passkeys.',
    },
    phoneNumber: { title: 'Phone number', description: 'Only if you sign in with a code by text.' },
    reviews: {
      title: 'Notes, ratings and corrections',
      description:
        'The stars and note you give a session, the waves you remove or restore, and when you did.',
    },
    preferences: {
      title: 'Favourites and settings',
      description:
        'Your favourite spots, units and display choices. Your language is kept on your devices only.',
    },
    unreadableRecords: {
      title: 'Unreadable records',
      description:
        'A saved record that the app can’t read is kept as it is, in case an update can, and goes into your export.',
    },
    accountId: {
      title: 'Account ID',
      description: 'A random ID, with the dates you joined and last signed in.',
    },
    credentials: {
      title: 'Sign-in details',
      description:
        'Your password as a hash, your Google account’s ID, your passkeys’ public keys, and the token that keeps you signed in.',
    },
    consent: {
      title: 'Backup consent',
      description: 'When you allowed backup, and under which version of the privacy policy.',
    },
    syncRecords: {
      title: 'Sync records',
      description:
        'Session IDs and the times of changes and deletions, so that nothing is doubled or comes back after you delete it.',
    },
    securityRecords: {
      title: 'Sign-in protection',
      description:
        'Sign-in codes and counts of attempts, filed under a hash of your email, phone number or IP address.',
    },
    requestLogs: {
      title: 'Server logs',
      description:
        'The time, IP address and result of each request, to find faults and abuse. They hold no email address, note or position.',
    },
    deletionMarker: {
      title: 'Deletion marker',
      description:
        'Once you delete your account, a hash of its ID blocks late uploads and tells your other phones to erase their copies.',
    },
  },
  id: {
    sessions: {
      title: 'Sesi selancar',
      description:
        'Waktu mulai dan selesai, panjang dan kecepatan tiap ombak, kayuhan, serta suhu air yang diukur jammu.',
    },
    workouts: {
      title: 'Olahraga',
      description:
        'Waktu tiap sesi dari jam, dan jaraknya di iPhone, disimpan sebagai olahraga selancar jika kamu izinkan.',
    },
    subscriptions: {
      title: 'Langganan',
      description:
        'Paketmu, tanggal mulai dan berakhir tiap langganan, status perpanjangan atau uji coba, dan bukti pembelian dari toko.',
    },
    tracks: {
      title: 'Jejak GPS',
      description:
        'Posisi dan kecepatanmu di tiap luncuran, baik yang dihitung sebagai ombak maupun tidak. Sisa rutemu tidak disimpan setelah sesi.',
    },
    sessionSpots: {
      title: 'Tempatmu berselancar',
      description: 'Spot tiap sesi, zona waktunya, dan kondisi di sana.',
    },
    viewedSpots: {
      title: 'Prakiraan tersimpan',
      description: 'Prakiraan spot yang kamu buka atau favoritkan, agar bisa dilihat tanpa sinyal.',
    },
    phonePosition: {
      title: 'Posisi ponselmu',
      description:
        'Dibaca saat kamu memakai aplikasi, jika diizinkan, untuk menampilkan spot di dekatmu.',
    },
    email: {
      title: 'Alamat email',
      description:
        'Alamatmu, status verifikasinya, dan hash alamat itu untuk melindungi kunci sandimu.',
    },
    phoneNumber: {
      title: 'Nomor HP',
      description: 'Hanya jika kamu masuk dengan kode lewat SMS.',
    },
    reviews: {
      title: 'Catatan, nilai, dan koreksi',
      description:
        'Bintang dan catatan untuk tiap sesi, ombak yang kamu hapus atau pulihkan, dan waktunya.',
    },
    preferences: {
      title: 'Favorit dan pengaturan',
      description:
        'Spot favorit, satuan, dan pilihan tampilanmu. Pilihan bahasa hanya disimpan di perangkatmu.',
    },
    unreadableRecords: {
      title: 'Data yang tidak terbaca',
      description:
        'Data tersimpan yang tidak terbaca dibiarkan apa adanya, kalau-kalau bisa dibuka setelah pembaruan, dan ikut diekspor.',
    },
    accountId: {
      title: 'ID akun',
      description: 'ID acak, beserta tanggal kamu bergabung dan terakhir masuk.',
    },
    credentials: {
      title: 'Data masuk',
      description:
        'Hash kata sandimu, ID akun Google-mu, kunci publik dari kunci sandimu, dan token yang membuatmu tetap masuk.',
    },
    consent: {
      title: 'Persetujuan pencadangan',
      description: 'Kapan kamu mengizinkan pencadangan, dan versi kebijakan privasi saat itu.',
    },
    syncRecords: {
      title: 'Catatan sinkronisasi',
      description:
        'ID sesi serta waktu perubahan dan penghapusan, agar tidak ada yang ganda atau muncul lagi setelah dihapus.',
    },
    securityRecords: {
      title: 'Perlindungan masuk',
      description:
        'Kode masuk dan jumlah percobaan, disimpan dengan hash dari email, nomor HP, atau alamat IP-mu.',
    },
    requestLogs: {
      title: 'Log server',
      description:
        'Waktu, alamat IP, dan hasil tiap permintaan, untuk menemukan gangguan dan penyalahgunaan. Tidak berisi alamat email, catatan, atau posisi.',
    },
    deletionMarker: {
      title: 'Penanda penghapusan',
      description:
        'Setelah akunmu dihapus, hash dari ID-nya menolak unggahan yang terlambat dan meminta ponselmu yang lain menghapus salinannya.',
    },
  },
});
