import { apiStub, buildPass } from '@test/api-stub';
import { selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

const renderPasses = () => renderApp({ route: '/passes' });

it('offers a new pass when none is active', async () => {
  await renderPasses();

  expect(await screen.findByText('No active passes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New pass' })).toBeEnabled();
});

it.each([
  { filter: 'Active', expectedName: 'Courier' },
  { filter: 'Expired', expectedName: 'Plumber' },
  { filter: 'Revoked', expectedName: 'Nanny' },
])('lists only $expectedName under $filter', async ({ filter, expectedName }) => {
  apiStub.state.passes = [
    buildPass({ guestName: 'Courier' }),
    buildPass({ guestName: 'Plumber', state: 'expired' }),
    buildPass({ guestName: 'Nanny', state: 'revoked', revokedAt: dayjs().format() }),
  ];
  await renderPasses();

  await selectOption(filter);

  expect(await screen.findByText(/Courier|Plumber|Nanny/)).toHaveTextContent(expectedName);
});

it('lists a pass that has not started among the active ones, as upcoming', async () => {
  const start = dayjs().add(1, 'day');
  apiStub.state.passes = [
    buildPass({ validFrom: start.format(), validTo: start.add(2, 'hour').format() }),
  ];

  await renderPasses();

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
});
