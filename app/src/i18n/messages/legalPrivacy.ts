import { defineMessages } from '../defineMessages';

export const legalPrivacy = defineMessages({
  en: {
    title: 'Privacy policy',
    sections: {
      operator: {
        title: 'Who we are',
        text: '{{operator.name}} runs Alun and is responsible for your personal data. Write to {{operator.contactEmail}} about anything on this page.\nAlun has no ads, analytics or crash reporting. We don’t sell your data or track you across other apps.',
      },
      guest: {
        title: 'Without an account',
        text: 'Your sessions, favourites and settings stay on your phone and watch. The app asks our servers for the forecasts of spots you open or favourite, and for the conditions at the spot and hour of a session. We don’t store what was asked.',
      },
      account: {
        title: 'With an account',
        text: 'We store your contact info, identifiers, favourites, settings and purchases, because the service you asked for needs them. We keep short-lived security records and logs in our legitimate interest in protecting accounts.\nSessions hold GPS tracks and fitness data, so we back them up only with your consent. Pro backs up every session. The free plan backs up a session once you rate it or write a note.',
      },
      processors: {
        title: 'Who else handles data',
        text: 'Google’s Firebase hosts our servers and database in Jakarta, and runs sign-in from the United States. Data is encrypted on its way to us and where we store it.\nMapbox draws the maps. It receives your IP address, an anonymous ID that counts map users, and which area you view. That includes where you surfed when you open a session’s map, and your surroundings when you show the spots near you. It never receives your tracks, and its location telemetry is turned off.\nOur email and text message providers receive your address or number to deliver codes and notices. Apple or Google takes your payments under its own policy. We give data to authorities only when the law requires it.',
      },
      rights: {
        title: 'Your choices and rights',
        text: 'In Profile, under Your Data, you can see and export your data for free, erase GPS tracks, clear notes and ratings, and change your email address.\nYou can withdraw your backup consent there at any time. We then remove every session from our servers, and your phone keeps its copies.\nTo correct something, or to object to or restrict how we use it, write to {{operator.contactEmail}}. You can also complain to your data protection authority.',
      },
      deletion: {
        title: 'Deleting your account',
        text: 'Deleting your account in Your Data removes it from our servers and from your phone. A phone that you’re signed out of asks us whether the account was deleted, so your other phones erase their copies if they connect within {{markerDayCount}} days. Until they expire, we keep only the deletion marker, sign-in protection records and server logs listed below.\nWorkouts in your health app and files you exported stay with you. A subscription must be cancelled in your app store.',
      },
      changes: {
        title: 'Children and changes',
        text: 'If you’re under 18, a parent or guardian must agree before you create an account. When this policy changes, the date at the top changes too.',
      },
      inventory: {
        title: 'Everything we keep',
        text: 'Here is each kind of data, why it’s kept, where and for how long.',
      },
    },
  },
  id: {
    title: 'Kebijakan privasi',
    sections: {
      operator: {
        title: 'Siapa kami',
        text: '{{operator.name}} mengelola Alun dan bertanggung jawab atas data pribadimu. Hubungi {{operator.contactEmail}} untuk apa pun di halaman ini.\nAlun tidak memuat iklan, analitik, atau pelaporan crash. Kami tidak menjual datamu atau melacakmu di aplikasi lain.',
      },
      guest: {
        title: 'Tanpa akun',
        text: 'Sesi, favorit, dan pengaturanmu tetap di ponsel dan jammu. Aplikasi meminta prakiraan spot yang kamu buka atau favoritkan, serta kondisi di spot dan jam suatu sesi, ke server kami. Isi permintaan itu tidak kami simpan.',
      },
      account: {
        title: 'Dengan akun',
        text: 'Kami menyimpan info kontak, pengenal, favorit, pengaturan, dan pembelianmu karena diperlukan untuk layanan yang kamu minta. Catatan keamanan dan log kami simpan sementara atas dasar kepentingan sah untuk melindungi akun.\nSesi berisi jejak GPS dan data kebugaran, jadi hanya kami cadangkan dengan persetujuanmu. Pro mencadangkan semua sesi. Paket gratis mencadangkan sesi setelah kamu memberinya nilai atau catatan.',
      },
      processors: {
        title: 'Pihak lain yang memproses data',
        text: 'Firebase dari Google menjalankan server dan basis data kami di Jakarta, serta layanan masuk dari Amerika Serikat. Data dienkripsi saat dikirim kepada kami dan saat kami simpan.\nMapbox menampilkan peta. Mapbox menerima alamat IP-mu, ID anonim untuk menghitung pengguna peta, dan area yang kamu lihat. Ini mencakup tempatmu berselancar saat kamu membuka peta sesi, dan sekitarmu saat kamu menampilkan spot terdekat. Mapbox tidak pernah menerima jejakmu, dan telemetri lokasinya dinonaktifkan.\nPenyedia email dan SMS kami menerima alamat atau nomormu untuk mengirim kode dan pemberitahuan. Apple atau Google memproses pembayaranmu menurut kebijakannya sendiri. Kami hanya menyerahkan data kepada pihak berwenang jika diwajibkan hukum.',
      },
      rights: {
        title: 'Pilihan dan hakmu',
        text: 'Di Profil, pada bagian Data Kamu, kamu bisa melihat dan mengekspor datamu secara gratis, menghapus jejak GPS, menghapus catatan dan nilai, serta mengganti alamat email.\nDi sana kamu juga bisa menarik persetujuan pencadangan kapan saja. Semua sesi lalu kami hapus dari server, dan salinan di ponselmu tetap ada.\nUntuk memperbaiki data, mengajukan keberatan, atau membatasi penggunaannya, hubungi {{operator.contactEmail}}. Kamu juga bisa mengadu ke lembaga pelindungan data pribadi.',
      },
      deletion: {
        title: 'Menghapus akun',
        text: 'Menghapus akun di Data Kamu akan menghapusnya dari server kami dan dari ponselmu. Setelah kamu keluar, ponsel menanyakan kepada kami apakah akun itu sudah dihapus, sehingga ponselmu yang lain menghapus salinannya jika terhubung dalam {{markerDayCount}} hari. Kami hanya menyimpan penanda penghapusan, catatan perlindungan masuk, dan log server di bawah ini sampai kedaluwarsa.\nOlahraga di aplikasi kesehatan dan file yang kamu ekspor tetap ada padamu. Langganan harus dibatalkan di toko aplikasimu.',
      },
      changes: {
        title: 'Anak dan perubahan',
        text: 'Jika usiamu di bawah 18 tahun, orang tua atau walimu harus setuju sebelum kamu membuat akun. Jika kebijakan ini berubah, tanggal di bagian atas ikut berubah.',
      },
      inventory: {
        title: 'Semua yang kami simpan',
        text: 'Berikut setiap jenis data, alasan penyimpanannya, tempatnya, dan lamanya.',
      },
    },
  },
});
