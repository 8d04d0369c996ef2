import { apiStub } from '@test/api-stub';
import { renderApp, restartApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

it('draws the cached addresses before any request is answered', async () => {
  await renderApp();
  await screen.findByText('Entrance 2');
  apiStub.holdAllResponses();

  await restartApp();

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});
