import type {Language} from '@kilau/domain';
import type {Mail} from '../../mail/mailer';

export const RESET_CODE_LIFETIME_MINUTES = 30;

export function createResetMail(
  to: string,
  code: string,
  language: Language,
): Mail {
  if (language === 'id') {
    return {
      to,
      subject: 'Kode atur ulang kata sandi Kilau',
      text:
        `Masukkan kode ini di aplikasi Kilau:\n\n${code}\n\n` +
        `Kode berlaku ${RESET_CODE_LIFETIME_MINUTES} menit dan hanya bisa dipakai sekali. ` +
        'Jika Anda tidak memintanya, abaikan email ini.\n',
    };
  }
  return {
    to,
    subject: 'Your Kilau password reset code',
    text:
      `Enter this code in the Kilau app:\n\n${code}\n\n` +
      `It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. ` +
      'If you did not ask for it, ignore this email.\n',
  };
}
