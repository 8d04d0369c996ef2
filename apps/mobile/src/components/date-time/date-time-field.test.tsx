import { apiStub } from '@test/api-stub';
import { createFakeAdapters } from '@test/render-app';
import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppProviders } from '@/app-providers';
import { DateTimeField } from './date-time-field';

const minimumDate = new Date('2027-01-09T12:00');
const maximumDate = new Date('2027-01-16T12:00');

async function enterDateTime(text: string) {
  const onChange = jest.fn();
  render(
    <AppProviders adapters={createFakeAdapters()} apiBaseUrl={apiStub.url}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <DateTimeField
          label="Until"
          value={new Date('2027-01-09T14:30')}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
        />
      </SafeAreaInsetsContext>
    </AppProviders>,
  );
  await userEvent.press(await screen.findByRole('button', { name: /^Until/ }));
  await userEvent.paste(screen.getByLabelText('Date and time'), text);
  return onChange;
}

it.each([
  ['drops the seconds', '2027-01-10T09:15:42', new Date('2027-01-10T09:15')],
  ['raises an earlier time to minimumDate', '2027-01-09T11:59', minimumDate],
  ['lowers a later time to maximumDate', '2027-01-16T12:01', maximumDate],
])('%s on confirmation', async (_name, text, expectedDate) => {
  const onChange = await enterDateTime(text);

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(expectedDate);
});

it('keeps the value when the picker is closed without confirmation', async () => {
  const onChange = await enterDateTime('2027-01-10T09:15');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onChange).not.toHaveBeenCalled();
});
