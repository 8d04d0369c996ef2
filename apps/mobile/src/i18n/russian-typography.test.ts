import { i18n } from './i18n';

it('joins consecutive short Russian words to the next word with no-break spaces', () => {
  expect(i18n.t('cameras:player.cameraOffline.title', { lng: 'ru' })).toBe(
    'Камера не\u00a0в\u00a0сети',
  );
});
