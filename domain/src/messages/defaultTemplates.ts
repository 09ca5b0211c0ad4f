import type {MessageTemplate} from '../types/business';
import {
  TEMPLATE_STATUSES,
  type Language,
  type TemplateStatus,
} from '../types/enums';

const DEFAULT_BODIES: Record<Language, Record<TemplateStatus, string>> = {
  en: {
    received:
      'Hi {customer}, we have received your laundry at {branch}.\n\nOrder {order_no}\n{lines}\n\nTotal: {total}\nPaid: {paid}\nBalance: {balance}\nReady by: {due_date}\n\nTrack it here: {tracking_link}',
    processing:
      'Hi {customer}, we are working on order {order_no}. It should be ready by {due_date}.',
    done: 'Hi {customer}, order {order_no} is ready to collect at {branch}. Balance: {balance}. Thank you!',
    delivered:
      'Hi {customer}, order {order_no} has been handed over. Thank you, and see you next time!',
    void: 'Hi {customer}, order {order_no} has been cancelled. Please contact {branch} if you have any questions.',
    uncollected:
      'Hi {customer}, order {order_no} is still waiting for you at {branch}. Come by whenever it suits you.',
    unpaid:
      'Hi {customer}, a friendly reminder that {balance} is still unpaid on order {order_no}. Thank you!',
  },
  id: {
    received:
      'Halo Kak {customer}, cucian sudah kami terima di {branch}.\n\nNota {order_no}\n{lines}\n\nTotal: {total}\nDibayar: {paid}\nSisa: {balance}\nPerkiraan selesai: {due_date}\n\nCek status: {tracking_link}',
    processing:
      'Halo Kak {customer}, cucian dengan nota {order_no} sedang kami proses. Perkiraan selesai {due_date}.',
    done: 'Halo Kak {customer}, cucian dengan nota {order_no} sudah selesai dan bisa diambil di {branch}. Sisa tagihan: {balance}. Terima kasih!',
    delivered:
      'Halo Kak {customer}, cucian dengan nota {order_no} sudah diambil. Terima kasih, kami tunggu kedatangannya lagi!',
    void: 'Halo Kak {customer}, nota {order_no} sudah dibatalkan. Silakan hubungi {branch} jika ada pertanyaan.',
    uncollected:
      'Halo Kak {customer}, cucian dengan nota {order_no} masih ada di {branch}. Silakan diambil, ya.',
    unpaid:
      'Halo Kak {customer}, kami ingin mengingatkan sisa tagihan {balance} untuk nota {order_no}. Terima kasih!',
  },
};

/** The templates that a new business starts with. */
export function getDefaultTemplates(
  language: Language,
): Pick<MessageTemplate, 'status' | 'body' | 'enabled'>[] {
  return TEMPLATE_STATUSES.map(status => ({
    status,
    body: DEFAULT_BODIES[language][status],
    enabled: status === 'received' || status === 'done',
  }));
}
