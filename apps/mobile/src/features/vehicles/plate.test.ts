import plateCases from '../../../../../test-cases/plates.json';
import { normalizePlate, splitPlate } from './plate';

it.each(plateCases)('normalizes "$input" to $expected', ({ input, expected }) => {
  expect(normalizePlate(input)).toBe(expected);
});

it.each([
  { plate: 'А123ВС77', expected: { serial: 'А 123 ВС', region: '77' } },
  { plate: 'К456ЕН799', expected: { serial: 'К 456 ЕН', region: '799' } },
  { plate: '1234 AB-7', expected: { serial: '1234 AB-7' } },
])('splits $plate into $expected', ({ plate, expected }) => {
  expect(splitPlate(plate)).toEqual(expected);
});
