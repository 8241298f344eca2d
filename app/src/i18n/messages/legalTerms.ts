import { defineMessages } from '../defineMessages';

export const legalTerms = defineMessages({
  en: {
    title: 'Terms of use',
    sections: {
      agreement: {
        title: 'Our agreement',
        text: '{{operator.name}} provides Alun on these terms, and you accept them by using the app. If you’re under 18, a parent or guardian must accept them for you.',
      },
      safety: {
        title: 'Surf at your own risk',
        text: 'Forecasts, tides and water temperatures are estimates. An hour marked “Seasonal estimate” shows what is typical for the season, and can miss a swell or a storm. Never rely on Alun for navigation or safety: check the sea yourself and surf within your ability.\nWave counts, speeds and strokes come from your watch’s sensors and can be wrong. They aren’t medical advice.',
      },
      plans: {
        title: 'Free and Pro',
        text: 'The free plan has {{limits.free.forecastDayCount}}-day forecasts, {{limits.free.favouriteCount}} favourites and your newest {{limits.free.sessionCount}} sessions. An older session is removed from your phone unless it’s backed up or waiting to be.\nPro has {{limits.pro.forecastDayCount}}-day forecasts, {{limits.pro.favouriteCount}} favourites, your full history with backup, and stats. When Pro ends, the free limits return and nothing in your account is deleted.',
      },
      billing: {
        title: 'Paying for Pro',
        text: 'Your app store charges the price shown before you buy. A subscription renews every week, month or year until you cancel it in the store, at least 24 hours before it renews. A free trial becomes a paid subscription in the same way.\nThe store handles refunds. Deleting the app or your account doesn’t cancel a subscription. One subscription serves one Alun account.',
      },
      content: {
        title: 'Your account and content',
        text: 'Your sessions and notes are yours. You let us store and process them only to run Alun for you, as the privacy policy describes. You can export them or delete your account at any time.\nKeep your sign-in details to yourself. Don’t use someone else’s account, get around plan limits, disrupt the service or resell its forecasts. We may suspend an account that does.',
      },
      liability: {
        title: 'Our responsibility',
        text: 'We can’t promise that Alun is always available or free of errors. As far as the law allows, we aren’t liable for injury or loss that comes from surfing or from relying on the app. Nothing here limits your legal rights as a consumer.',
      },
      contact: {
        title: 'Changes and contact',
        text: 'When these terms change, the date at the top changes too. Send questions and complaints to {{operator.contactEmail}}.',
      },
    },
  },
  id: {
    title: 'Ketentuan penggunaan',
    sections: {
      agreement: {
        title: 'Perjanjian kita',
        text: '{{operator.name}} menyediakan Alun berdasarkan ketentuan ini, dan kamu menyetujuinya dengan memakai aplikasi. Jika usiamu di bawah 18 tahun, orang tua atau walimu harus menyetujuinya untukmu.',
      },
      safety: {
        title: 'Risiko berselancar ada padamu',
        text: 'Prakiraan, pasang surut, dan suhu air adalah perkiraan. Jam yang ditandai sebagai estimasi musiman menunjukkan kondisi yang lazim pada musim itu, dan bisa melewatkan alun besar atau badai. Jangan pernah mengandalkan Alun untuk navigasi atau keselamatan: periksa laut sendiri dan berselancarlah sesuai kemampuanmu.\nJumlah ombak, kecepatan, dan kayuhan berasal dari sensor jammu dan bisa keliru. Data itu bukan nasihat medis.',
      },
      plans: {
        title: 'Gratis dan Pro',
        text: 'Paket gratis mencakup prakiraan {{limits.free.forecastDayCount}} hari, {{limits.free.favouriteCount}} favorit, dan {{limits.free.sessionCount}} sesi terbarumu. Sesi yang lebih lama dihapus dari ponsel, kecuali sudah atau menunggu dicadangkan.\nPro mencakup prakiraan {{limits.pro.forecastDayCount}} hari, {{limits.pro.favouriteCount}} favorit, seluruh riwayat beserta cadangannya, dan statistik. Saat Pro berakhir, batas paket gratis berlaku lagi dan tidak ada data di akunmu yang dihapus.',
      },
      billing: {
        title: 'Pembayaran Pro',
        text: 'Toko aplikasimu menagih harga yang ditampilkan sebelum kamu membeli. Langganan diperpanjang tiap minggu, bulan, atau tahun sampai kamu membatalkannya di toko, paling lambat 24 jam sebelum perpanjangan. Uji coba gratis menjadi langganan berbayar dengan cara yang sama.\nPengembalian dana ditangani oleh toko. Menghapus aplikasi atau akun tidak membatalkan langganan. Satu langganan berlaku untuk satu akun Alun.',
      },
      content: {
        title: 'Akun dan kontenmu',
        text: 'Sesi dan catatanmu adalah milikmu. Kamu mengizinkan kami menyimpan dan memprosesnya hanya untuk menjalankan Alun bagimu, sesuai kebijakan privasi. Kamu bisa mengekspornya atau menghapus akun kapan saja.\nRahasiakan data masukmu. Jangan memakai akun orang lain, mengakali batas paket, mengganggu layanan, atau menjual kembali prakiraannya. Kami dapat menangguhkan akun yang melakukannya.',
      },
      liability: {
        title: 'Tanggung jawab kami',
        text: 'Kami tidak bisa menjamin Alun selalu tersedia atau bebas dari kesalahan. Sejauh diizinkan hukum, kami tidak bertanggung jawab atas cedera atau kerugian akibat berselancar atau mengandalkan aplikasi ini. Ketentuan ini tidak membatasi hakmu sebagai konsumen menurut hukum.',
      },
      contact: {
        title: 'Perubahan dan kontak',
        text: 'Jika ketentuan ini berubah, tanggal di bagian atas ikut berubah. Kirim pertanyaan dan keluhan ke {{operator.contactEmail}}.',
      },
    },
  },
});
