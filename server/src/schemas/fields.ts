import {
  LIMITS,
  validateAddress,
  validateEmail,
  validateName,
  validatePassword,
} from '@kilau/domain';
import {z} from 'zod';
import {withValidator} from './common';

// Request fields that several modules share.

export const nameSchema = withValidator(z.string().trim(), validateName);
export const addressSchema = withValidator(z.string().trim(), validateAddress);
export const emailSchema = withValidator(
  z.string().trim().toLowerCase(),
  validateEmail,
);
export const newPasswordSchema = withValidator(z.string(), validatePassword);
/** A password to verify, which is wrong rather than invalid when too short. */
export const passwordSchema = z.string().max(LIMITS.passwordMaxLength);
