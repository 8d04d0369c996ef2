import { findNextMarker, findPreviousMarker, type Marker, selectVisibleMarkers } from './markers';

const markers = [100, 200, 205, 300].map(
  (time): Marker => ({ id: String(time), type: 'motion', time }),
);

it('finds the nearest earlier marker', () => {
  expect(findPreviousMarker(markers, 250)?.time).toBe(205);
});

it('skips the marker that has just started playing when moving back', () => {
  expect(findPreviousMarker(markers, 202)?.time).toBe(100);
});

it('skips the current marker when moving forward', () => {
  expect(findNextMarker(markers, 199.9)?.time).toBe(205);
});

it('finds no marker after the last one', () => {
  expect(findNextMarker(markers, 300)).toBeUndefined();
});

it('hides a marker that would overlap an earlier one', () => {
  const visibleMarkers = selectVisibleMarkers(markers, { start: 0, end: 400 }, 10);

  expect(visibleMarkers.map(({ time }) => time)).toEqual([100, 200, 300]);
});

it('hides markers outside the range', () => {
  const visibleMarkers = selectVisibleMarkers(markers, { start: 150, end: 300 }, 1);

  expect(visibleMarkers.map(({ time }) => time)).toEqual([200, 205]);
});
