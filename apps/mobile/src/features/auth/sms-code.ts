import { z } from 'zod';

export const SMS_CODE_LENGTH = 6;

/** Keeps the digits of typed or pasted text, such as `482 913`. */
export function normalizeSmsCode(text: string) {
  return text.replace(/\D/g, '').slice(0, SMS_CODE_LENGTH);
}

export const smsCodeSchema = z
  .string()
  .overwrite(normalizeSmsCode)
  .length(SMS_CODE_LENGTH, 'invalid_sms_code');
