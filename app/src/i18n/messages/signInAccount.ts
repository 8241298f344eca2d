import { defineMessages } from '../defineMessages';

/** The part of the signIn namespace that a signed-in user sees. */
export const accountMessages = defineMessages({
  en: {
    account: {
      title: 'Account',
      signedInAs: 'Signed in as',
      signedOut: 'You’re signed out',
      devices: 'Devices',
    },
    verification: {
      verified: 'Verified',
      unverified: 'Not verified',
      description: 'Open the link in our email to show that this address is yours.',
      check: 'I’ve opened the link',
      resend: 'Send the link again',
      sent: 'Account created. We sent a verification link to {{email}}.',
      notSent: 'Account created, but the verification email wasn’t sent. Send it from Account.',
      resent: 'We sent a new link to {{email}}.',
      pending: 'The link hasn’t been opened yet. Check your spam folder too.',
    },
    methods: {
      title: 'Ways to sign in',
      password: 'Password',
      google: 'Google',
      emailCode: 'Code by email',
      phoneCode: 'Code by text',
      connected: 'Connected',
      available: 'On',
    },
    passkeys: {
      title: 'Passkeys',
      description: 'Sign in with your face, fingerprint or screen lock.',
      use: 'Use a passkey',
      add: 'Add a passkey',
      added: 'Added {{date}}',
      lastUsed: 'Last used {{date}}',
      neverUsed: 'Not used yet',
      remove: 'Remove',
      removeLabel: 'Remove the passkey added {{date}}',
      removeTitle: 'Remove this passkey?',
      removeMessage:
        'It will no longer sign you in. You can also delete it from your phone’s password manager.',
    },
    changeEmail: {
      title: 'Change email',
      addTitle: 'Add an email',
      current: 'Current email',
      label: 'New email',
      description: 'We’ll send a code to the new address. Nothing changes until you enter it.',
      changed: 'Your email is now {{email}}.',
    },
    signOutEverywhere: {
      action: 'Sign out everywhere',
      title: 'Sign out everywhere?',
      message:
        'Every phone, including this one, will have to sign in again. Sessions that aren’t backed up yet stay on their phone.',
      confirm: 'Sign out',
    },
    guestData: {
      action: 'Move this phone’s data to your account',
      title: 'Move these to your account?',
      message:
        'You saved these while signed out. If you leave them, you’ll see them again when you sign out.',
      sessions_one: '{{count}} session',
      sessions_other: '{{count}} sessions',
      favourites_one: '{{count}} favourite',
      favourites_other: '{{count}} favourites',
      retention:
        'The free plan keeps the newest {{sessionCount}} sessions in all. Older ones are removed unless they’re backed up.',
      move: 'Move to my account',
      decline: 'Not now',
      moved: 'Moved to your account.',
      favouritesRemain:
        'Moved, except for favourites over your plan’s limit. Those stay on this phone.',
      sessionsRemain: 'Moved, except for sessions that couldn’t be read. Those stay on this phone.',
    },
  },
  id: {
    account: {
      title: 'Akun',
      signedInAs: 'Masuk sebagai',
      signedOut: 'Kamu belum masuk',
      devices: 'Perangkat',
    },
    verification: {
      verified: 'Terverifikasi',
      unverified: 'Belum diverifikasi',
      description: 'Buka tautan di email dari kami untuk memastikan alamat ini milikmu.',
      check: 'Tautan sudah dibuka',
      resend: 'Kirim ulang tautan',
      sent: 'Akun dibuat. Tautan verifikasi sudah dikirim ke {{email}}.',
      notSent: 'Akun dibuat, tetapi email verifikasi belum terkirim. Kirim dari Akun.',
      resent: 'Tautan baru sudah dikirim ke {{email}}.',
      pending: 'Tautannya belum dibuka. Periksa juga folder spam.',
    },
    methods: {
      title: 'Cara masuk',
      password: 'Kata sandi',
      google: 'Google',
      emailCode: 'Kode lewat email',
      phoneCode: 'Kode lewat SMS',
      connected: 'Terhubung',
      available: 'Aktif',
    },
    passkeys: {
      title: 'Kunci sandi',
      description: 'Masuk dengan wajah, sidik jari, atau kunci layar.',
      use: 'Pakai kunci sandi',
      add: 'Tambah kunci sandi',
      added: 'Dibuat {{date}}',
      lastUsed: 'Terakhir dipakai {{date}}',
      neverUsed: 'Belum pernah dipakai',
      remove: 'Hapus',
      removeLabel: 'Hapus kunci sandi yang dibuat {{date}}',
      removeTitle: 'Hapus kunci sandi ini?',
      removeMessage:
        'Kunci ini tidak bisa lagi dipakai untuk masuk. Kamu juga bisa menghapusnya dari pengelola sandi di ponselmu.',
    },
    changeEmail: {
      title: 'Ganti email',
      addTitle: 'Tambah email',
      current: 'Email saat ini',
      label: 'Email baru',
      description:
        'Kami akan mengirim kode ke alamat baru. Tidak ada yang berubah sebelum kamu mengetik kodenya.',
      changed: 'Emailmu sekarang {{email}}.',
    },
    signOutEverywhere: {
      action: 'Keluar dari semua perangkat',
      title: 'Keluar dari semua perangkat?',
      message:
        'Semua ponsel, termasuk yang ini, harus masuk lagi. Sesi yang belum dicadangkan tetap ada di ponselnya.',
      confirm: 'Keluar',
    },
    guestData: {
      action: 'Pindahkan data ponsel ini ke akunmu',
      title: 'Pindahkan ke akunmu?',
      message:
        'Ini kamu simpan sebelum masuk. Jika dibiarkan, semuanya muncul lagi saat kamu keluar dari akun.',
      sessions_one: '{{count}} sesi',
      sessions_other: '{{count}} sesi',
      favourites_one: '{{count}} favorit',
      favourites_other: '{{count}} favorit',
      retention:
        'Paket gratis menyimpan total {{sessionCount}} sesi terbaru. Sesi yang lebih lama dihapus kecuali sudah dicadangkan.',
      move: 'Pindahkan ke akunku',
      decline: 'Nanti saja',
      moved: 'Sudah dipindahkan ke akunmu.',
      favouritesRemain:
        'Sudah dipindahkan, kecuali favorit yang melebihi batas paketmu. Itu tetap ada di ponsel ini.',
      sessionsRemain:
        'Sudah dipindahkan, kecuali sesi yang tidak bisa dibaca. Itu tetap ada di ponsel ini.',
    },
  },
});
