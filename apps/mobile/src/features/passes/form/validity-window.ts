import dayjs from 'dayjs';

export const DURATION_PRESETS = ['twoHours', 'today', 'threeDays', 'sevenDays'] as const;
type DurationPreset = (typeof DURATION_PRESETS)[number];

export interface ValidityWindow {
  validFrom: Date;
  validTo: Date;
}

// Durations are elapsed time, as on the server: seven calendar days can be 169 hours.
const HOUR_MS = 60 * 60 * 1000;
const MAX_DURATION_MS = 7 * 24 * HOUR_MS;
const PRESET_DURATIONS_MS = {
  twoHours: 2 * HOUR_MS,
  threeDays: 3 * 24 * HOUR_MS,
  sevenDays: MAX_DURATION_MS,
};

export function getCurrentMinute() {
  return dayjs().startOf('minute').toDate();
}

function createWindow(validFrom: Date, durationMs: number): ValidityWindow {
  return { validFrom, validTo: new Date(validFrom.getTime() + durationMs) };
}

/** Returns a window of the same duration that starts at `validFrom`. */
export function moveWindow(validity: Record<keyof ValidityWindow, Date | string>, validFrom: Date) {
  return createWindow(validFrom, dayjs(validity.validTo).diff(validity.validFrom));
}

/** The window starts at `validFrom`, except that `today` replaces a start on another day. */
export function createPresetWindow(preset: DurationPreset, validFrom: Date): ValidityWindow {
  if (preset !== 'today') return createWindow(validFrom, PRESET_DURATIONS_MS[preset]);
  return {
    validFrom: dayjs().isSame(validFrom, 'day') ? validFrom : getCurrentMinute(),
    validTo: dayjs().endOf('day').toDate(),
  };
}

/** A start that has passed, as in a form left open, moves to the present. */
export function applyPreset({ validFrom }: ValidityWindow, preset: DurationPreset) {
  const now = getCurrentMinute();
  return createPresetWindow(preset, validFrom < now ? now : validFrom);
}

export function findMatchingPreset({ validFrom, validTo }: ValidityWindow) {
  return DURATION_PRESETS.find((preset) =>
    dayjs(validTo).isSame(createPresetWindow(preset, validFrom).validTo),
  );
}

/** A fixed-duration preset, or an end that `validFrom` has passed, moves with the start. */
export function changeWindowStart(validity: ValidityWindow, validFrom: Date): ValidityWindow {
  const preset = findMatchingPreset(validity);
  const hasFixedDuration = preset !== undefined && preset !== 'today';
  if (hasFixedDuration || validFrom >= validity.validTo) return moveWindow(validity, validFrom);
  return { validFrom, validTo: validity.validTo };
}

/** Returns the error type that the server reports for the same window. */
export function findWindowViolation({ validFrom, validTo }: ValidityWindow) {
  if (validTo <= validFrom) return 'window_reversed';
  if (dayjs(validTo).diff(validFrom) > MAX_DURATION_MS) return 'window_too_long';
  if (validTo <= new Date()) return 'window_ended';
  return null;
}
