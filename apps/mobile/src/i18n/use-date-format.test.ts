import { renderHook } from '@testing-library/react-native';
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
