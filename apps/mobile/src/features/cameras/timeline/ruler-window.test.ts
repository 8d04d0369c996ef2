import {
  DEFAULT_SECONDS_PER_POINT,
  getRulerWindow,
  listTicks,
  MAX_SECONDS_PER_POINT,
  MIN_SECONDS_PER_POINT,
} from './ruler-window';

const NOON = Date.UTC(2026, 2, 1, 12) / 1000;
const LANDSCAPE_WIDTH_POINTS = 960;
const ZOOM_LEVELS = [MIN_SECONDS_PER_POINT, DEFAULT_SECONDS_PER_POINT, MAX_SECONDS_PER_POINT];

it('keeps the same window during a 100-point drag', () => {
  const draggedTime = NOON + 100 * DEFAULT_SECONDS_PER_POINT;

  expect(getRulerWindow(draggedTime, DEFAULT_SECONDS_PER_POINT)).toEqual(
    getRulerWindow(NOON, DEFAULT_SECONDS_PER_POINT),
  );
});

it.each(ZOOM_LEVELS)('covers a landscape screen at %d seconds per point', (secondsPerPoint) => {
  const { start, end } = getRulerWindow(NOON, secondsPerPoint);

  const pointsToNearestEdge = Math.min(NOON - start, end - NOON) / secondsPerPoint;
  expect(pointsToNearestEdge).toBeGreaterThan(LANDSCAPE_WIDTH_POINTS / 2);
});

it.each(ZOOM_LEVELS)('mounts at most 120 ticks at %d seconds per point', (secondsPerPoint) => {
  expect(listTicks(getRulerWindow(NOON, secondsPerPoint)).length).toBeLessThanOrEqual(120);
});

it('labels whole local hours in a zone with a half-hour offset', () => {
  const rulerWindow = { start: NOON, end: NOON + 7200, labelSeconds: 3600, tickSeconds: 600 };

  const labelledTicks = listTicks(rulerWindow, 5.5 * 3600).filter(({ hasLabel }) => hasLabel);

  expect(labelledTicks.map(({ time }) => time - NOON)).toEqual([1800, 5400]);
});
