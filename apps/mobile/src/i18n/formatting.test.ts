import { renderHook } from '@testing-library/react-native';
import { getErrorMessage } from './error-messages';
import { formatDuration } from './format-duration';
import { i18n } from './i18n';
import { useDateFormat } from './use-date-format';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T14:32') }));
afterEach(() => jest.useRealTimers());

it.each([
  { language: 'en', instant: '2027-01-09T00:00', expected: 'Today, 00:00' },
  { language: 'en', instant: '2027-01-07T13:47', expected: 'Thu 7 Jan, 13:47' },
  { language: 'ru', instant: '2027-01-08T23:59', expected: 'Вчера, 23:59' },
  { language: 'ru', instant: '2027-05-03T09:05', expected: 'Пн, 3 мая, 09:05' },
])('formats $instant as "$expected"', async ({ language, instant, expected }) => {
  await i18n.changeLanguage(language);

  const { result } = renderHook(useDateFormat);

  expect(result.current.formatRelativeDateTime(instant)).toBe(expected);
});

it.each([
  { count: 21, expected: '21 адрес' },
  { count: 3, expected: '3 адреса' },
  { count: 11, expected: '11 адресов' },
])('uses the Russian plural "$expected"', ({ count, expected }) => {
  expect(i18n.t('settings:addressCount', { count, lng: 'ru' })).toBe(expected);
});

it('pads the seconds of a duration', () => {
  expect(formatDuration(605)).toBe('10:05');
});

it.each([{ status: 418, code: 'new_server_code' }, new TypeError('undefined is not a function')])(
  'shows a general text for the unknown error %p',
  async (error) => {
    await i18n.changeLanguage('en');

    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  },
);
