import { defineMessages } from '../defineMessages';

export const billing = defineMessages({
  en: {
    title: 'Alun Pro',
    headline: 'Plan further.\nKeep every wave.',
    benefits: {
      forecast: '{{count}}-day forecast',
      favourites: 'Up to {{count}} favourites',
      history: 'Every session, backed up',
      stats: 'Season and year stats',
    },
    forecastBasis:
      'Days 8–16 have predicted tides. Their waves and wind are seasonal estimates unless they are labelled “Forecast”, so they won’t tell you the day a swell arrives.',
    choosePlan: 'Choose a plan',
    plans: { weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' },
    periods: { weekly: 'per week', monthly: 'per month', yearly: 'per year' },
    trial: '{{count}}-day free trial',
    startTrial: 'Start free trial',
    subscribe: 'Subscribe',
    signInFirst: 'Sign in to subscribe',
    price: '{{price}} {{period}}. Cancel any time.',
    trialPrice: '{{count}} days free, then {{price}} {{period}}.',
    renewalTerms:
      'Your store account is charged, and the plan renews automatically unless you cancel in your store’s subscription settings at least 24 hours before the period or trial ends. When Pro ends, nothing is deleted.',
    restore: 'Restore purchases',
    nothingToRestore: 'This store account has no active Alun subscription.',
    pending:
      'Your purchase is saved. Pro unlocks as soon as we can confirm it, and we’ll keep trying.',
    active: 'You’re on Pro',
    manageHint: 'Change or cancel your plan in your store’s subscription settings.',
    done: 'Done',
    unavailable: 'Subscriptions aren’t available yet. Everything on the free plan keeps working.',
    summary: {
      trial: 'Free trial until {{date}}',
      renews: 'Renews on {{date}}',
      ends: 'Ends on {{date}}',
      ended: 'Pro ended on {{date}}',
      unverified: 'We’ll check your renewal when you’re online. New sessions are kept.',
    },
    errors: {
      purchaseRefused: 'The store declined the payment. You haven’t been charged.',
      storeUnreachable: 'Couldn’t reach the store. Check your connection and try again.',
      receiptInvalid:
        'The store couldn’t confirm this purchase. Try Restore purchases, or contact us.',
      receiptInUse:
        'This subscription belongs to another Alun account. Sign in with that account to use Pro.',
    },
  },
  id: {
    title: 'Alun Pro',
    headline: 'Rencanakan lebih jauh.\nSimpan tiap ombak.',
    benefits: {
      forecast: 'Prakiraan {{count}} hari',
      favourites: 'Hingga {{count}} favorit',
      history: 'Semua sesi dicadangkan',
      stats: 'Statistik musim dan tahun',
    },
    forecastBasis:
      'Hari 8–16 memuat prediksi pasang surut. Ombak dan anginnya berupa estimasi musiman kecuali berlabel “Prakiraan”, jadi tidak menunjukkan hari datangnya swell.',
    choosePlan: 'Pilih paket',
    plans: { weekly: 'Mingguan', monthly: 'Bulanan', yearly: 'Tahunan' },
    periods: { weekly: 'per minggu', monthly: 'per bulan', yearly: 'per tahun' },
    trial: 'Gratis {{count}} hari',
    startTrial: 'Mulai uji coba gratis',
    subscribe: 'Berlangganan',
    signInFirst: 'Masuk untuk berlangganan',
    price: '{{price}} {{period}}. Batalkan kapan saja.',
    trialPrice: 'Gratis {{count}} hari, lalu {{price}} {{period}}.',
    renewalTerms:
      'Biaya ditagihkan ke akun toko aplikasimu, dan paket diperpanjang otomatis kecuali kamu membatalkannya di pengaturan langganan toko paling lambat 24 jam sebelum periode atau uji coba berakhir. Saat Pro berakhir, tidak ada data yang dihapus.',
    restore: 'Pulihkan pembelian',
    nothingToRestore: 'Akun toko ini tidak punya langganan Alun yang aktif.',
    pending:
      'Pembelianmu tersimpan. Pro aktif begitu kami bisa mengonfirmasinya, dan kami akan terus mencoba.',
    active: 'Kamu sudah Pro',
    manageHint: 'Ubah atau batalkan paketmu di pengaturan langganan toko aplikasi.',
    done: 'Selesai',
    unavailable: 'Langganan belum tersedia. Semua fitur paket gratis tetap berfungsi.',
    summary: {
      trial: 'Uji coba gratis hingga {{date}}',
      renews: 'Diperpanjang pada {{date}}',
      ends: 'Berakhir pada {{date}}',
      ended: 'Pro berakhir pada {{date}}',
      unverified: 'Perpanjanganmu diperiksa saat kamu online. Sesi baru tetap disimpan.',
    },
    errors: {
      purchaseRefused: 'Toko menolak pembayaran. Kamu tidak dikenai biaya.',
      storeUnreachable: 'Tidak bisa terhubung ke toko. Periksa koneksimu, lalu coba lagi.',
      receiptInvalid:
        'Toko tidak bisa mengonfirmasi pembelian ini. Coba Pulihkan pembelian, atau hubungi kami.',
      receiptInUse: 'Langganan ini milik akun Alun lain. Masuk dengan akun itu untuk memakai Pro.',
    },
  },
});
