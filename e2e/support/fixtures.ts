import { listMissingVideoPrograms } from '@kalitka/launcher/programs';
import { type BrowserContext, test as baseTest, type Page } from '@playwright/test';
import { simulator } from './simulator';
import { buildStorageState, createResident, type Resident, type SignedInUser } from './users';

interface Fixtures {
  /** A new user with a linked contract in a building of their own, signed in on `page`. */
  resident: Resident;
  /** Opens another phone in `user`'s session. Only one page of a session receives call video. */
  openPhone(user: SignedInUser): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  async page({ page }, provide, testInfo) {
    const missingPrograms = testInfo.tags.includes('@video') ? listMissingVideoPrograms() : [];
    testInfo.skip(missingPrograms.length > 0, `not on PATH: ${missingPrograms.join(', ')}`);

    await provide(page);

    await simulator.setOperatorMode('opA', 'normal');
    await simulator.setOperatorMode('opB', 'normal');
  },

  async resident({ context }, provide) {
    const resident = await createResident();
    await context.setStorageState(buildStorageState(resident));
    await provide(resident);
  },

  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (user) => {
      const context = await browser.newContext({ storageState: buildStorageState(user) });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
