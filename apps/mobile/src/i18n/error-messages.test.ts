import { getErrorMessage } from './error-messages';
import { i18n } from './i18n';

it.each([{ status: 418, code: 'new_server_code' }, new TypeError('undefined is not a function')])(
  'shows a general text for the unknown error %p',
  async (error) => {
    await i18n.changeLanguage('en');

    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  },
);
