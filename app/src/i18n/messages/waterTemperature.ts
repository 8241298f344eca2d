import { defineMessages } from '../defineMessages';

export const waterTemperature = defineMessages({
  en: {
    title: 'Water temperature',
    now: 'Right now',
    basis: {
      climatology: 'A seasonal estimate: what the sea here is usually like on {{date}}.',
      measured: 'Measured near this spot on {{time}}.',
      corrected: 'A seasonal estimate, corrected by a reading taken nearby on {{time}}.',
      sample: 'Based on sample data from {{time}}, not a real reading.',
    },
    missing: {
      title: 'No water temperature here',
      message: 'We have no sea temperature records close enough to this spot.',
    },
    wetsuit: {
      rashGuard: 'Rash guard',
      neopreneTop: 'Neoprene top',
      springSuit: 'Spring suit',
      fullSuit: 'Full wetsuit',
    },
    wear: {
      title: 'What to wear',
      from: '{{temperature}} and up',
      below: 'Below {{temperature}}',
      windAdjusted: 'The {{speed}} wind calls for more than the water alone would.',
      windChill:
        'Wind chills you, so we take off {{moderateChill}} from {{moderateSpeed}}, and {{strongChill}} from {{strongSpeed}}.',
    },
    trend: {
      title: 'The coming days',
      warming: 'Warming',
      cooling: 'Cooling',
      steady: 'Steady',
      warmingDetail: 'About {{change}} warmer by {{date}}',
      coolingDetail: 'About {{change}} cooler by {{date}}',
      steadyDetail: 'Little change through {{date}}',
      legend: 'Each dot is the day’s average, on a bar of its likely range.',
    },
    year: {
      title: 'A typical year',
      chart: 'Chart of the water temperature from January to December',
      mean: 'Average',
      interval: 'Likely range',
      readings: 'Your watch',
      warmest: 'Warmest',
      coldest: 'Coldest',
    },
    upwelling: {
      inSeason:
        'It’s upwelling season here ({{months}}). Trade winds draw cold water up from the deep, and it can turn a few degrees colder within days. Bring an extra layer.',
      outOfSeason:
        'Upwelling cools this coast in {{months}}, when trade winds draw cold water up from the deep.',
    },
    readings: {
      title: 'Measured by your watch',
      estimate: 'Estimate {{temperature}}',
      emptyTitle: 'No readings here yet',
      emptyMessage: 'Surf this spot with a watch that has a water temperature sensor.',
      note: 'Only you see your readings. A sensor on the wrist reads a little warm, so they never change the forecast.',
    },
    source: {
      title: 'Where this comes from',
      message:
        'NOAA sea surface records for 1991–2020, adjusted for the warmer recent years and corrected by a nearby reading when there is one. The water should be inside the likely range about 8 times in 10. Shallow reefs and river mouths can differ.',
    },
  },
  id: {
    title: 'Suhu air',
    now: 'Saat ini',
    basis: {
      climatology: 'Estimasi musiman: suhu laut yang biasa di sini pada {{date}}.',
      measured: 'Diukur di dekat spot ini pada {{time}}.',
      corrected: 'Estimasi musiman, dikoreksi dengan pengukuran di sekitar sini pada {{time}}.',
      sample: 'Berdasarkan data contoh dari {{time}}, bukan pengukuran sungguhan.',
    },
    missing: {
      title: 'Tidak ada data suhu air di sini',
      message: 'Kami tidak punya catatan suhu laut yang cukup dekat dengan spot ini.',
    },
    wetsuit: {
      rashGuard: 'Rash guard',
      neopreneTop: 'Atasan neoprena',
      springSuit: 'Wetsuit pendek',
      fullSuit: 'Wetsuit panjang',
    },
    wear: {
      title: 'Sebaiknya pakai',
      from: 'Mulai {{temperature}}',
      below: 'Di bawah {{temperature}}',
      windAdjusted: 'Dengan angin {{speed}}, kamu perlu pakaian yang lebih hangat.',
      windChill:
        'Angin membuatmu lebih dingin, jadi kami kurangi {{moderateChill}} mulai {{moderateSpeed}}, dan {{strongChill}} mulai {{strongSpeed}}.',
    },
    trend: {
      title: 'Beberapa hari ke depan',
      warming: 'Menghangat',
      cooling: 'Mendingin',
      steady: 'Stabil',
      warmingDetail: 'Sekitar {{change}} lebih hangat pada {{date}}',
      coolingDetail: 'Sekitar {{change}} lebih dingin pada {{date}}',
      steadyDetail: 'Hampir tidak berubah sampai {{date}}',
      legend: 'Titik menunjukkan rata-rata harian, dan batang menunjukkan kisarannya.',
    },
    year: {
      title: 'Sepanjang tahun',
      chart: 'Grafik suhu air dari Januari sampai Desember',
      mean: 'Rata-rata',
      interval: 'Kisaran',
      readings: 'Jam tanganmu',
      warmest: 'Terhangat',
      coldest: 'Terdingin',
    },
    upwelling: {
      inSeason:
        'Sekarang musim upwelling di sini ({{months}}). Angin timur mengangkat air dingin dari laut dalam, dan suhu bisa turun beberapa derajat dalam hitungan hari. Bawa lapisan tambahan.',
      outOfSeason:
        'Upwelling mendinginkan pesisir ini pada {{months}}, saat angin timur mengangkat air dingin dari laut dalam.',
    },
    readings: {
      title: 'Diukur jam tanganmu',
      estimate: 'Estimasi {{temperature}}',
      emptyTitle: 'Belum ada pengukuran di sini',
      emptyMessage: 'Berselancarlah di spot ini dengan jam tangan yang punya sensor suhu air.',
      note: 'Hanya kamu yang melihat pengukuranmu. Sensor di pergelangan tangan mencatat suhu sedikit lebih hangat, jadi tidak pernah mengubah prakiraan.',
    },
    source: {
      title: 'Sumber data',
      message:
        'Catatan suhu permukaan laut NOAA 1991–2020, disesuaikan dengan tahun-tahun terakhir yang lebih hangat dan dikoreksi dengan pengukuran terdekat jika ada. Suhu air diperkirakan berada dalam kisaran sekitar 8 dari 10 kali. Karang dangkal dan muara sungai bisa berbeda.',
    },
  },
});
