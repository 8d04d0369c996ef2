import { z } from 'zod';

const CYRILLIC_LETTERS = 'АВЕКМНОРСТУХ';
const LATIN_LETTERS = 'ABEKMHOPCTYX';
const SEPARATORS = /[^\p{L}\p{N}]/gu;
const NATIONAL_PLATE = new RegExp(
  `^([${CYRILLIC_LETTERS}])(\\d{3})([${CYRILLIC_LETTERS}]{2})(\\d{2,3})$`,
);

function convertToCyrillic(letter: string) {
  return CYRILLIC_LETTERS[LATIN_LETTERS.indexOf(letter)] ?? letter;
}

/** Returns a plate of the national format in upper-case Cyrillic, or `null` for any other text. */
export function normalizePlate(text: string) {
  const plate = text
    .replace(SEPARATORS, '')
    .toUpperCase()
    .replace(/RUS$/, '')
    .replace(/[A-Z]/g, convertToCyrillic);
  return NATIONAL_PLATE.test(plate) ? plate : null;
}

/** Splits `А123ВС77` into `А 123 ВС` and `77`. A plate of another format has no region. */
export function splitPlate(plate: string): { serial: string; region?: string } {
  const match = NATIONAL_PLATE.exec(plate);
  return match ? { serial: match.slice(1, 4).join(' '), region: match[4] } : { serial: plate };
}

/** Accepts a plate as people type it and outputs the normalised form. */
export const plateSchema = z.string().transform(normalizePlate).pipe(z.string('invalid_plate'));
