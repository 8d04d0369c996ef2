import {
  apiStub,
  buildAddress,
  buildBarrier,
  buildDoor,
  buildError,
  buildPass,
  HOME_ADDRESS_ID,
} from '@test/api-stub';
import { fillField, pickDateTime, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { screen, userEvent } from '@testing-library/react-native';
import dayjs from 'dayjs';

beforeEach(() => {
  apiStub.state.addresses = [buildAddress({ doors: [buildDoor(), buildBarrier()] })];
});

async function renderFormWithName() {
  await renderApp({ route: '/passes/new' });
  await fillField('Guest name', 'Sergey');
}

/** Submits the form and returns the body of its request, once the new pass is on screen. */
async function createPass() {
  await pressButton('Create pass');
  await screen.findByRole('button', { name: 'Share pass' });
  return apiStub.getRequests('POST /passes')[0]?.body;
}

it('creates a two-hour door pass from a name alone', async () => {
  await renderFormWithName();

  const body = await createPass();

  expect(body).toMatchObject({ addressId: HOME_ADDRESS_ID, type: 'door', guestName: 'Sergey' });
  expect(dayjs(body.validTo).diff(body.validFrom, 'hour', true)).toBe(2);
});

it('sends an idempotency key', async () => {
  await renderFormWithName();

  await createPass();

  expect(apiStub.getRequests('POST /passes')[0]?.headers).toHaveProperty('idempotency-key');
});

it('accepts the 7-day preset', async () => {
  await renderFormWithName();
  await selectOption('7 days');

  const body = await createPass();

  expect(dayjs(body.validTo).diff(body.validFrom, 'hour', true)).toBe(7 * 24);
});

it('refuses a validity of 8 days and sends nothing', async () => {
  await renderFormWithName();
  await pickDateTime(/^Until/, dayjs().add(8, 'day'));

  await pressButton('Create pass');

  expect(await screen.findByText('A pass can last 7 days at most.')).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /passes')).toEqual([]);
});

it('requires a name and a plate for a barrier pass', async () => {
  await renderApp({ route: '/passes/new' });
  await selectOption('Barrier');

  await pressButton('Create pass');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  expect(screen.getByText(/Enter the plate with its region/)).toBeOnTheScreen();
});

it('draws a plate typed in Latin letters in its Cyrillic form', async () => {
  await renderFormWithName();
  await selectOption('Both');

  await fillField('Plate', 'a123bc77');

  expect(await screen.findByRole('img', { name: 'А123ВС77' })).toBeOnTheScreen();
});

it('sends a plate typed in Latin letters in its Cyrillic form', async () => {
  await renderFormWithName();
  await selectOption('Both');

  await fillField('Plate', 'a123bc77');

  expect(await createPass()).toMatchObject({ type: 'both', plate: 'А123ВС77' });
});

it('ignores an unfinished plate after a switch to a door pass', async () => {
  await renderFormWithName();
  await selectOption('Both');
  await fillField('Plate', 'A12');

  await selectOption('Door');

  expect(await createPass()).toMatchObject({ type: 'door', plate: null });
});

it('offers no barrier pass at an address without a barrier', async () => {
  apiStub.state.addresses = [buildAddress({ doors: [buildDoor()] })];

  await renderFormWithName();

  expect(screen.queryByRole('radio', { name: 'Barrier' })).not.toBeOnTheScreen();
});

it('disables Create pass at 20 active passes and says why', async () => {
  apiStub.state.passes = Array.from({ length: 20 }, () => buildPass());

  await renderApp({ route: '/passes/new' });

  expect(await screen.findByText(/You already have 20 active passes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create pass' })).toBeDisabled();
});

it("shows the server's refusal of the validity window", async () => {
  const fields = { validTo: 'window_ended' };
  apiStub.setResponse('POST /passes', buildError(422, 'invalid_input', { fields }));
  await renderFormWithName();

  await pressButton('Create pass');

  expect(await screen.findByText('This time has already passed.')).toBeOnTheScreen();
});

it('keeps the input when the request fails', async () => {
  apiStub.setResponse('POST /passes', buildError(503, 'service_unavailable'));
  await renderFormWithName();

  await pressButton('Create pass');

  expect(await screen.findByText(/The service is unavailable/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Guest name')).toHaveDisplayValue('Sergey');
});

it('ignores a second press while the pass is being created', async () => {
  const releaseResponses = apiStub.holdResponses('POST /passes');
  await renderFormWithName();

  await pressButton('Create pass');
  await userEvent.press(screen.getByRole('button', { name: 'Create pass' }));
  releaseResponses();

  await screen.findByRole('button', { name: 'Share pass' });
  expect(apiStub.getRequests('POST /passes')).toHaveLength(1);
});

it('asks before discarding a typed name', async () => {
  await renderFormWithName();

  await pressButton('Back');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});

it('repeats an ended pass from the present, with its guest, plate and duration', async () => {
  const guest = { type: 'both', guestName: 'Nanny', plate: 'А123ВС77' } as const;
  const validity = { validFrom: '2026-01-05T09:00:00Z', validTo: '2026-01-05T14:00:00Z' };
  const pass = buildPass({ ...guest, ...validity, state: 'expired' });
  apiStub.state.passes = [pass];
  await renderApp({ route: `/passes/${pass.id}` });
  await pressButton('Repeat');

  const body = await createPass();

  expect(body).toMatchObject(guest);
  expect(dayjs().diff(body.validFrom, 'hour')).toBe(0);
  expect(dayjs(body.validTo).diff(body.validFrom, 'hour', true)).toBe(5);
});
