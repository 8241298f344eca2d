import { defineMessages } from '../defineMessages';

export const stats = defineMessages({
  en: {
    locked: {
      title: 'Stats come with Pro',
      message: 'See your sessions, waves, hours and best rides for every season and year.',
    },
    unitLabel: 'Period',
    units: { season: 'Season', year: 'Year' },
    previous: { season: 'Previous season', year: 'Previous year' },
    next: { season: 'Next season', year: 'Next year' },
    periods: {
      dry: 'Dry season {{year}}',
      wet: 'Wet season {{year}}/{{endYear}}',
      year: '{{year}}',
    },
    empty: {
      season: 'No sessions in this season',
      year: 'No sessions in this year',
      message: 'Every surf that you record or import adds to these totals.',
    },
    charts: {
      waveCount: 'Waves by month',
      sessionCount: 'Sessions by month',
      durationH: 'Hours by month',
    },
  },
  id: {
    locked: {
      title: 'Statistik tersedia dengan Pro',
      message: 'Lihat sesi, ombak, jam berselancar, dan rekormu di setiap musim dan tahun.',
    },
    unitLabel: 'Periode',
    units: { season: 'Musim', year: 'Tahun' },
    previous: { season: 'Musim sebelumnya', year: 'Tahun sebelumnya' },
    next: { season: 'Musim berikutnya', year: 'Tahun berikutnya' },
    periods: {
      dry: 'Musim kemarau {{year}}',
      wet: 'Musim hujan {{year}}/{{endYear}}',
      year: '{{year}}',
    },
    empty: {
      season: 'Tidak ada sesi di musim ini',
      year: 'Tidak ada sesi di tahun ini',
      message: 'Setiap sesi yang kamu rekam atau impor akan menambah total ini.',
    },
    charts: {
      waveCount: 'Ombak per bulan',
      sessionCount: 'Sesi per bulan',
      durationH: 'Jam per bulan',
    },
  },
});
