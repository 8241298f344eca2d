import { defineMessages } from '../defineMessages';

export const accountDataInventory = defineMessages({
  en: {
    categories: {
      health: {
        title: 'Health',
        purpose:
          'Your sessions give you your waves, insights and stats. Alun can save workouts to your health app, and never reads from it.',
        contents: 'Every session, wave and paddle stroke',
      },
      purchases: {
        title: 'Purchases',
        purpose:
          'Your purchases unlock Pro on each phone you sign in on. Alun never sees your card or payment details.',
        contents: 'Your plan, purchase history and receipts',
      },
      location: {
        title: 'Location',
        purpose:
          'GPS tracks draw your waves on the map. Your phone’s own position only finds the nearest spots, and is never sent. Mapbox, which draws the maps, sees which area you view.',
        contents: 'GPS tracks and the spots you surfed',
      },
      contactInfo: {
        title: 'Contact info',
        purpose:
          'Used to sign you in and to send you codes and security notices. Never for marketing.',
        contents: 'Your email address and phone number',
      },
      userContent: {
        title: 'User content',
        purpose:
          'What you write and choose in Alun, kept so that it’s the same on each of your devices. Other surfers can’t see it.',
        contents: 'Notes, ratings, favourites and settings',
      },
      identifiers: {
        title: 'Identifiers',
        purpose:
          'These tie your data to your account and keep others out of it. Alun uses no advertising ID.',
        contents: 'Your account ID, password and passkeys',
      },
    },
    locations: {
      watch: 'Watch',
      phone: 'Phone',
      account: 'Our servers',
      healthStore: 'Health app',
    },
    retention: {
      deletionMarkerTtl: 'Expires {{dayCount}} days after the deletion',
      inMemory: 'Only while the app is running',
      logRetention: 'Up to 30 days',
      planLimit:
        'Until you delete the session. The free plan keeps the newest {{sessionCount}}, and any backed up or waiting to be',
      shortTtl: 'Expires within a day',
      untilAccountDeletion: 'Until you delete your account',
      untilChanged: 'Until you change it or delete your account',
      untilForecastEnd: 'Until the first download after the forecast ends',
      untilNextContext: 'Until your phone next updates it',
      untilRemovedByUser: 'Until you remove them',
      untilUninstall: 'At most until you remove the app',
      untilWithdrawal: 'Only with your consent, until you withdraw it or delete the data',
      watchLimit: 'With the newest {{sessionCount}} sessions, and any not yet sent to your phone',
    },
  },
  id: {
    categories: {
      health: {
        title: 'Kesehatan',
        purpose:
          'Sesimu menjadi dasar daftar ombak, analisis, dan statistikmu. Alun bisa menyimpan olahraga ke aplikasi kesehatanmu, dan tidak pernah membaca isinya.',
        contents: 'Semua sesi, ombak, dan kayuhan',
      },
      purchases: {
        title: 'Pembelian',
        purpose:
          'Pembelianmu membuka Pro di setiap ponsel tempat kamu masuk. Alun tidak pernah melihat kartu atau detail pembayaranmu.',
        contents: 'Paket, riwayat pembelian, dan bukti pembelian',
      },
      location: {
        title: 'Lokasi',
        purpose:
          'Jejak GPS menggambar ombakmu di peta. Posisi ponselmu hanya dipakai untuk mencari spot terdekat, dan tidak pernah dikirim. Mapbox, penyedia peta, mengetahui area yang kamu lihat.',
        contents: 'Jejak GPS dan spot tempatmu berselancar',
      },
      contactInfo: {
        title: 'Info kontak',
        purpose:
          'Dipakai untuk masuk serta mengirim kode dan pemberitahuan keamanan. Tidak pernah untuk pemasaran.',
        contents: 'Alamat email dan nomor HP-mu',
      },
      userContent: {
        title: 'Konten pengguna',
        purpose:
          'Yang kamu tulis dan pilih di Alun, disimpan agar sama di semua perangkatmu. Peselancar lain tidak bisa melihatnya.',
        contents: 'Catatan, nilai, favorit, dan pengaturan',
      },
      identifiers: {
        title: 'Pengenal',
        purpose:
          'Data ini mengaitkan datamu dengan akunmu dan melindunginya dari orang lain. Alun tidak memakai ID iklan.',
        contents: 'ID akun, kata sandi, dan kunci sandimu',
      },
    },
    locations: {
      watch: 'Jam',
      phone: 'Ponsel',
      account: 'Server kami',
      healthStore: 'Aplikasi kesehatan',
    },
    retention: {
      deletionMarkerTtl: 'Kedaluwarsa {{dayCount}} hari setelah penghapusan',
      inMemory: 'Hanya selama aplikasi berjalan',
      logRetention: 'Paling lama 30 hari',
      planLimit:
        'Sampai sesinya kamu hapus. Paket gratis menyimpan {{sessionCount}} sesi terbaru, serta yang sudah atau menunggu dicadangkan',
      shortTtl: 'Kedaluwarsa dalam sehari',
      untilAccountDeletion: 'Sampai kamu menghapus akun',
      untilChanged: 'Sampai kamu mengubahnya atau menghapus akun',
      untilForecastEnd: 'Sampai unduhan pertama setelah prakiraannya berakhir',
      untilNextContext: 'Sampai diperbarui oleh ponselmu',
      untilRemovedByUser: 'Sampai kamu menghapusnya',
      untilUninstall: 'Paling lama sampai aplikasi dihapus',
      untilWithdrawal: 'Hanya dengan persetujuanmu, sampai kamu menariknya atau menghapus datanya',
      watchLimit: 'Bersama {{sessionCount}} sesi terbaru, serta yang belum terkirim ke ponsel',
    },
  },
});
