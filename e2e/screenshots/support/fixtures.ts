import type { Language } from '@kalitka/api-client';
import { test as baseTest, type Page } from '@playwright/test';
import { buildStorageState, type SignedInUser } from '../../support/users';
import { type CaptureOptions, captureVariants, disableTimeouts, waitUntilIdle } from './capture';
import { buildLabelPattern, type LabelKey } from './labels';
import { interceptNetwork, type Network } from './network';
import { findItem, loadPersona, type PersonaName } from './personas';

/** An empty document on the preview's origin, where storage can be replaced between scenes. */
const BLANK_PATH = '/blank';

export type App = ReturnType<typeof createApp>;

function createApp(page: Page, network: Network, language: Language, sceneName: string) {
  const topLayer = page.locator('body, [role=dialog]').last();
  const getControl = (role: 'button' | 'radio' | 'switch' | 'textbox', labelKey: LabelKey) =>
    topLayer.getByRole(role, { name: buildLabelPattern(language, labelKey) }).first();
  const getText = (labelKey: LabelKey) =>
    topLayer.getByText(buildLabelPattern(language, labelKey)).filter({ visible: true }).first();

  return {
    page,
    language,
    getControl,
    getText,

    /** `:id` in `path` is the first item with `itemFields` in the list of the same name. */
    async openScreen(
      persona: PersonaName | SignedInUser | null,
      path: string,
      itemFields?: object,
    ) {
      const user = typeof persona === 'string' ? await loadPersona(language, persona) : persona;
      const listPath = `/${path.split('/')[1]}`;
      const item = user && path.includes(':id') ? await findItem(user, listPath, itemFields) : null;
      await page.evaluate((entries) => {
        localStorage.clear();
        for (const { name, value } of entries ?? []) localStorage.setItem(name, value);
      }, user && buildStorageState(user).origins[0]?.localStorage);
      await page.goto(item ? path.replace(':id', item.id) : path);
      await page.getByRole('heading').first().waitFor();
      await waitUntilIdle(page, network);
    },

    pressButton: (labelKey: LabelKey) => getControl('button', labelKey).tap(),
    selectOption: (labelKey: LabelKey) => getControl('radio', labelKey).tap(),
    fillField: (labelKey: LabelKey, text: string) => getControl('textbox', labelKey).fill(text),
    waitForText: (labelKey: LabelKey) => getText(labelKey).waitFor(),

    captureState(stateName?: string, options?: CaptureOptions) {
      const name = stateName ? `${sceneName}-${stateName}` : sceneName;
      return captureVariants(page, network, { ...options, language, name });
    },
  };
}

export const test = baseTest.extend<{ app: App; network: Network }, { sharedPage: Page }>({
  // A worker's scenes share one page, because a new one would compile the bundle again.
  sharedPage: [
    async ({ browser }, provide, { project }) => {
      const page = await browser.newPage({ ...project.use, reducedMotion: 'reduce' });
      await page.addInitScript(disableTimeouts);
      await page
        .context()
        .route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html' }));
      // Without the inbox, the preview draws no SMS banner over the app.
      await page.context().route('**/control/sms', (route) => route.abort());
      await page.goto(BLANK_PATH);
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  async network({ sharedPage: page }, provide) {
    await page.context().grantPermissions(['microphone']);
    await provide(await interceptNetwork(page));
    // The document is replaced first: removing a route would send its held requests to the server.
    await page.goto(BLANK_PATH);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    for (const eventName of ['request', 'requestfinished', 'requestfailed']) {
      page.removeAllListeners(eventName);
    }
  },

  async app({ sharedPage, network }, provide, { project, title }) {
    await provide(createApp(sharedPage, network, project.name === 'ru' ? 'ru' : 'en', title));
  },
});
