import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  en: {
    label: 'Map of surf spots',
    offline: 'You’re offline. Showing saved data.',
    search: { label: 'Search spot or region', clear: 'Clear search' },
    nearPosition: 'Nearest to you',
    nearCenter: 'Spots in this area',
    resultCount_one: '{{count}} spot found',
    resultCount_other: '{{count}} spots found',
    noResults: {
      title: 'No spot by that name',
      message: 'Check the spelling, or try a region such as Bali, Lombok or Mentawai.',
    },
    zoomToCluster: '{{name}}: zoom in to {{spotCount}} spots',
    openForecast: 'See forecast',
    missingConditions: {
      loading: 'Loading the forecast…',
      offline: 'No forecast offline',
      unavailable: 'No forecast for this spot yet',
    },
    locate: {
      label: 'Show spots near me',
      failed: 'Couldn’t find your position. Check that location is switched on.',
      deniedTitle: 'Location is off',
      deniedMessage: 'Allow location for Alun in your phone’s settings to see the nearest spots.',
      openSettings: 'Open settings',
    },
  },
  id: {
    label: 'Peta spot selancar',
    offline: 'Offline. Memakai data tersimpan.',
    search: { label: 'Cari spot atau daerah', clear: 'Hapus pencarian' },
    nearPosition: 'Terdekat darimu',
    nearCenter: 'Spot di area ini',
    resultCount_one: '{{count}} spot ditemukan',
    resultCount_other: '{{count}} spot ditemukan',
    noResults: {
      title: 'Tidak ada spot dengan nama itu',
      message: 'Periksa ejaannya, atau coba nama daerah seperti Bali, Lombok, atau Mentawai.',
    },
    zoomToCluster: '{{name}}: perbesar ke {{spotCount}} spot',
    openForecast: 'Lihat prakiraan',
    missingConditions: {
      loading: 'Memuat prakiraan…',
      offline: 'Tidak ada prakiraan saat offline',
      unavailable: 'Belum ada prakiraan untuk spot ini',
    },
    locate: {
      label: 'Tampilkan spot di dekatku',
      failed: 'Posisimu tidak ditemukan. Pastikan lokasi sudah aktif.',
      deniedTitle: 'Lokasi nonaktif',
      deniedMessage: 'Izinkan lokasi untuk Alun di pengaturan ponsel agar spot terdekat terlihat.',
      openSettings: 'Buka pengaturan',
    },
  },
});
