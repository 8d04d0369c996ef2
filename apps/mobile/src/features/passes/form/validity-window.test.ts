import {
  applyPreset,
  changeWindowStart,
  createPresetWindow,
  findMatchingPreset,
  findWindowViolation,
} from './validity-window';

const NOW = new Date('2027-01-09T14:30');

function buildWindow(validFrom: string, validTo: string) {
  return { validFrom: new Date(validFrom), validTo: new Date(validTo) };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('findWindowViolation', () => {
  it.each([
    ['exactly 7 days', '2027-01-09T14:30', '2027-01-16T14:30', null],
    ['7 days and a minute', '2027-01-09T14:30', '2027-01-16T14:31', 'window_too_long'],
    ['no duration', '2027-01-09T15:00', '2027-01-09T15:00', 'window_reversed'],
    ['an end before the start', '2027-01-10T15:00', '2027-01-09T15:00', 'window_reversed'],
    ['an end at this instant', '2027-01-09T12:00', '2027-01-09T14:30', 'window_ended'],
    ['a start next month', '2027-02-09T12:00', '2027-02-10T12:00', null],
  ])('classifies %s', (_name, validFrom, validTo, expected) => {
    expect(findWindowViolation(buildWindow(validFrom, validTo))).toBe(expected);
  });
});

describe('createPresetWindow', () => {
  it.each([
    ['twoHours', '2027-01-09T16:30'],
    ['today', '2027-01-09T23:59:59.999'],
    ['threeDays', '2027-01-12T14:30'],
    ['sevenDays', '2027-01-16T14:30'],
  ] as const)('ends %s at %s', (preset, expectedEnd) => {
    expect(createPresetWindow(preset, NOW).validTo).toEqual(new Date(expectedEnd));
  });

  it('moves a start on another day to the present for "today"', () => {
    expect(createPresetWindow('today', new Date('2027-01-12T09:00')).validFrom).toEqual(NOW);
  });
});

describe('applyPreset', () => {
  it.each([
    ['keeps a future start', '2027-01-09T18:00', new Date('2027-01-09T18:00')],
    ['moves a past start to the present', '2027-01-09T09:00', NOW],
  ])('%s', (_name, validFrom, expectedStart) => {
    const validity = buildWindow(validFrom, '2027-01-09T22:00');

    expect(applyPreset(validity, 'twoHours').validFrom).toEqual(expectedStart);
  });
});

describe('findMatchingPreset', () => {
  it.each([
    ['2027-01-12T14:30', 'threeDays'],
    ['2027-01-12T14:31', undefined],
  ])('maps an end at %s to %s', (validTo, expected) => {
    expect(findMatchingPreset(buildWindow('2027-01-09T14:30', validTo))).toBe(expected);
  });
});

describe('changeWindowStart', () => {
  it.each([
    ['keeps the duration of a preset', '2027-01-09T16:30', '2027-01-09T17:00'],
    ['keeps the end of "today"', '2027-01-09T23:59:59.999', '2027-01-09T23:59:59.999'],
    ['keeps a chosen end', '2027-01-09T20:00', '2027-01-09T20:00'],
    ['moves a chosen end that the start has passed', '2027-01-09T14:45', '2027-01-09T15:15'],
  ])('%s', (_name, validTo, expectedEnd) => {
    const validity = buildWindow('2027-01-09T14:30', validTo);

    const changedValidity = changeWindowStart(validity, new Date('2027-01-09T15:00'));

    expect(changedValidity).toEqual(buildWindow('2027-01-09T15:00', expectedEnd));
  });
});
