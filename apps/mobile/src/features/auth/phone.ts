import { z } from 'zod';

// A number copied from Contacts is wrapped in invisible text direction marks.
const SEPARATORS = /[\s().\u200e\u200f\u202a-\u202e\u2066-\u2069\u2010-\u2015-]/g;
const RUSSIAN_MOBILE_NUMBER = /^(?:\+7|7|8)?(9\d{9})$/;

/** Returns the E.164 form of a Russian mobile number, or `null` when `text` is not one. */
export function normalizePhone(text: string) {
  const match = RUSSIAN_MOBILE_NUMBER.exec(text.replace(SEPARATORS, ''));
  return match ? `+7${match[1]}` : null;
}

/** Formats an E.164 number as `+7 912 345-67-89`. */
export function formatPhone(phone: string) {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}

/** Accepts a number as people type it and outputs E.164. */
export const phoneSchema = z.string().transform(normalizePhone).pipe(z.string('invalid_phone'));
