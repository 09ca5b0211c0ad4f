import type {Language} from '@kilau/domain';

const ENGLISH = {
  greet: (firstName: string) => `Hi, ${firstName}`,
  headlines: {
    received: 'We have your laundry',
    processing: 'We are working on it',
    done: 'Ready to collect',
    delivered: 'Collected. Thank you!',
    void: 'This order was cancelled',
  },
  steps: {
    received: 'Received',
    processing: 'In process',
    done: 'Finished',
    delivered: 'Collected',
  },
  milestones: {
    due: 'Due',
    done: 'Finished on',
    delivered: 'Collected on',
    void: 'Cancelled on',
  },
  paymentStates: {unpaid: 'Unpaid', partial: 'Partly paid', paid: 'Paid'},
  progress: 'Progress',
  details: 'Your order',
  subtotal: 'Subtotal',
  discount: 'Discount',
  rounding: 'Rounding',
  total: 'Total',
  paid: 'Paid',
  balance: 'Left to pay',
  call: 'Call',
  describeMinimum: (weight: string) => `Weighed ${weight}; minimum applies`,
  correctionNotice:
    'The shop corrected this order. These are its current details.',
  retry: 'Check again',
  messages: {
    notFound: {
      title: 'We can’t find this order yet',
      explanation:
        'The order may not have been uploaded yet. Check again in a few minutes, or ask the shop.',
    },
    rateLimited: {
      title: 'Please wait a moment',
      explanation:
        'This page was opened many times just now. Check again in a minute.',
    },
    failed: {
      title: 'We can’t show your order right now',
      explanation:
        'Something went wrong on our side. Check again in a few minutes.',
    },
  },
};

export type TrackingText = typeof ENGLISH;

const INDONESIAN: TrackingText = {
  greet: firstName => `Halo, ${firstName}`,
  headlines: {
    received: 'Cucian sudah kami terima',
    processing: 'Cucian sedang diproses',
    done: 'Cucian siap diambil',
    delivered: 'Sudah diambil. Terima kasih!',
    void: 'Pesanan ini dibatalkan',
  },
  steps: {
    received: 'Diterima',
    processing: 'Diproses',
    done: 'Selesai',
    delivered: 'Diambil',
  },
  milestones: {
    due: 'Perkiraan selesai',
    done: 'Selesai pada',
    delivered: 'Diambil pada',
    void: 'Dibatalkan pada',
  },
  paymentStates: {
    unpaid: 'Belum bayar',
    partial: 'Bayar sebagian',
    paid: 'Lunas',
  },
  progress: 'Status cucian',
  details: 'Rincian nota',
  subtotal: 'Subtotal',
  discount: 'Diskon',
  rounding: 'Pembulatan',
  total: 'Total',
  paid: 'Dibayar',
  balance: 'Sisa tagihan',
  call: 'Telepon',
  describeMinimum: weight => `Berat ${weight}, kena minimum`,
  correctionNotice:
    'Nota ini sudah dikoreksi oleh toko. Berikut rincian terbarunya.',
  retry: 'Cek lagi',
  messages: {
    notFound: {
      title: 'Pesanan belum ditemukan',
      explanation:
        'Pesanan ini mungkin belum diunggah. Cek lagi beberapa menit lagi, atau tanyakan ke toko.',
    },
    rateLimited: {
      title: 'Mohon tunggu sebentar',
      explanation:
        'Halaman ini baru saja dibuka terlalu sering. Cek lagi dalam satu menit.',
    },
    failed: {
      title: 'Pesanan belum bisa ditampilkan',
      explanation:
        'Sedang ada gangguan di sistem kami. Cek lagi beberapa menit lagi.',
    },
  },
};

export const TRACKING_TEXT: Record<Language, TrackingText> = {
  en: ENGLISH,
  id: INDONESIAN,
};
