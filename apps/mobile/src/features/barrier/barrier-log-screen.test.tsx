import type { BarrierEvent } from '@kalitka/api-client';
import { apiStub, buildBarrierEvent } from '@test/api-stub';
import { pressButton, selectOption } from '@test/interactions';
import { renderApp, waitForInitialSync } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';

const renderLog = () => renderApp({ route: '/barrier-log' });

/** Adds `events` to the empty log on screen, as the server does after a webhook. */
async function publishEvents(events: BarrierEvent[]) {
  await screen.findByText('No entries or exits yet');
  await waitForInitialSync();
  apiStub.state.barrierEvents = events;
  await apiStub.emit('resource.changed', { resource: 'barrier-log' });
}

it('shows the plate, direction, time and label of a passage', async () => {
  const at = new Date('2027-01-09T08:14').toISOString();
  apiStub.state.barrierEvents = [buildBarrierEvent({ at, direction: 'out', label: 'Skoda' })];

  await renderLog();

  expect(await screen.findByRole('img', { name: 'К456ЕН799' })).toBeOnTheScreen();
  expect(screen.getByText('Out · 08:14 Skoda')).toBeOnTheScreen();
});

it('gives the reason for a denial', async () => {
  apiStub.state.barrierEvents = [
    buildBarrierEvent({ source: 'denied', denialReason: 'pass_expired' }),
  ];

  await renderLog();

  expect(await screen.findByText(/^Pass expired · /)).toBeOnTheScreen();
});

it.each([
  { plate: 'А1234 99', expectedText: 'А1234 99' },
  { plate: null, expectedText: 'Plate not read' },
])('shows an emergency vehicle with the plate $plate', async ({ plate, expectedText }) => {
  apiStub.state.barrierEvents = [buildBarrierEvent({ source: 'emergency', plate })];

  await renderLog();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  { source: 'resident', expectedLabel: 'Resident' },
  { source: 'guest', expectedLabel: 'Guest' },
  { source: 'emergency', expectedLabel: 'Emergency' },
] as const)('labels a passage as $expectedLabel', async ({ source, expectedLabel }) => {
  apiStub.state.barrierEvents = [buildBarrierEvent({ source })];

  await renderLog();

  await screen.findByRole('img', { name: 'К456ЕН799' });
  // The filter chip has the same label.
  expect(screen.getAllByText(expectedLabel)).toHaveLength(2);
});

it('offers no action on an emergency vehicle', async () => {
  apiStub.state.barrierEvents = [buildBarrierEvent({ source: 'emergency' })];

  await renderLog();

  await screen.findByRole('img', { name: 'К456ЕН799' });
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

it('filters by source', async () => {
  apiStub.state.barrierEvents = [
    buildBarrierEvent(),
    buildBarrierEvent({ source: 'guest', plate: 'А123ВС77' }),
  ];
  await renderLog();

  await selectOption('Guest');

  expect(await screen.findByRole('img', { name: 'А123ВС77' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'К456ЕН799' })).not.toBeOnTheScreen();
});

it('offers the whole log when a filter matches nothing', async () => {
  apiStub.state.barrierEvents = [buildBarrierEvent()];
  await renderLog();
  await selectOption('Denied');

  await pressButton('Show all');

  expect(await screen.findByRole('img', { name: 'К456ЕН799' })).toBeOnTheScreen();
});

it('shows a new passage without a refresh', async () => {
  await renderLog();

  await publishEvents([buildBarrierEvent()]);

  expect(await screen.findByRole('img', { name: 'К456ЕН799' })).toBeOnTheScreen();
});

it('requests the next page with the cursor of the last one', async () => {
  await renderLog();

  await publishEvents(Array.from({ length: 31 }, () => buildBarrierEvent()));

  await waitFor(() =>
    expect(apiStub.getRequests('GET /barrier-log').at(-1)?.query.cursor).toBe('30'),
  );
});
