import phoneCases from '../../../../../test-cases/phones.json';
import { formatPhone, normalizePhone } from './phone';

it.each(phoneCases)('normalizes "$input" to $expected', ({ input, expected }) => {
  expect(normalizePhone(input)).toBe(expected);
});

it('formats an E.164 number in groups', () => {
  expect(formatPhone('+79123456789')).toBe('+7 912 345-67-89');
});
