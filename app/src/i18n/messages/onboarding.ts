import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    progress: 'Step {{number}} of {{total}}',
    skip: 'Skip',
    location: {
      title: 'Know before you drive',
      text: 'Hourly swell, wind, tide and water temperature for breaks from Aceh to Rote.',
      detail:
        'Allow location to see the spots nearest to you. Your position never leaves this phone.',
      action: 'Allow location',
    },
    health: {
      title: 'Every surf counts',
      text: 'Save each session to {{provider}} as a surfing workout.',
      detail: 'Alun only adds workouts. It reads none of your health records.',
      action: 'Allow health access',
    },
    watch: {
      title: 'Your watch counts the waves',
      action: 'Continue',
    },
    account: {
      title: 'Take it to your next phone',
      text: 'Sign in to sync your favourites, settings and rated sessions.',
      detail:
        'Forecasts and wave counting work without an account. You can sign in later from Profile.',
      action: 'Sign in',
      skip: 'Continue without an account',
    },
    signedIn: {
      title: 'You’re signed in',
      text: 'Your favourites, settings and rated sessions sync to your account.',
      detail: 'You can manage your account from Profile.',
      action: 'Get started',
    },
  },
  id: {
    progress: 'Langkah {{number}} dari {{total}}',
    skip: 'Lewati',
    location: {
      title: 'Cek dulu sebelum berangkat',
      text: 'Swell, angin, pasang surut, dan suhu air per jam untuk spot dari Aceh sampai Rote.',
      detail:
        'Izinkan lokasi untuk melihat spot terdekat. Posisimu tidak pernah keluar dari ponsel ini.',
      action: 'Izinkan lokasi',
    },
    health: {
      title: 'Setiap sesi berarti',
      text: 'Simpan setiap sesi ke {{provider}} sebagai olahraga selancar.',
      detail: 'Alun hanya menambahkan olahraga dan tidak membaca catatan kesehatanmu.',
      action: 'Izinkan akses kesehatan',
    },
    watch: {
      title: 'Jammu yang menghitung ombak',
      action: 'Lanjut',
    },
    account: {
      title: 'Bawa ke ponsel berikutnya',
      text: 'Masuk untuk menyinkronkan favorit, pengaturan, dan sesi yang kamu nilai.',
      detail:
        'Prakiraan dan penghitung ombak berfungsi tanpa akun. Kamu bisa masuk nanti lewat Profil.',
      action: 'Masuk',
      skip: 'Lanjut tanpa akun',
    },
    signedIn: {
      title: 'Kamu sudah masuk',
      text: 'Favorit, pengaturan, dan sesi yang kamu nilai disinkronkan ke akunmu.',
      detail: 'Kamu bisa mengelola akunmu lewat Profil.',
      action: 'Mulai sekarang',
    },
  },
});
