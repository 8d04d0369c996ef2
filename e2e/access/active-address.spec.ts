import { type Contract, expect, linkContract, simulator, test } from '../support';
import { createPass } from './passes';

async function recordMissedCall(contract: Contract) {
  const { callId } = await simulator.startCall(contract);
  await simulator.endCall(callId);
}

test('switching the address filters cameras, history and passes', async ({ page, resident }) => {
  const parentsContract = await simulator.createContract({ operator: 'opB' });
  const parentsAddress = await linkContract(resident, parentsContract);
  await recordMissedCall(resident.contract);
  await recordMissedCall(parentsContract);
  await createPass(resident, { guestName: 'Courier' });
  await createPass(resident, { guestName: 'Nurse', addressId: parentsAddress.id });

  // Each pattern matches one button of each address, and the assertion fails on two matches.
  async function expectTabsToShow(expected: { camera: RegExp; door: RegExp; guest: RegExp }) {
    const tabs = [
      { name: 'Cameras', buttonName: /Parking|Front door/, expectedName: expected.camera },
      { name: 'Calls', buttonName: /Entrance \d/, expectedName: expected.door },
      { name: 'Access', buttonName: /Courier|Nurse/, expectedName: expected.guest },
    ];
    for (const { name, buttonName, expectedName } of tabs) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('button', { name: buttonName })).toHaveAccessibleName(
        expectedName,
      );
    }
  }

  await page.goto('/cameras');
  await expectTabsToShow({ camera: /Parking/, door: /Entrance 2/, guest: /Courier/ });

  await page.getByRole('button', { name: resident.address.street }).click();
  await page.getByRole('radio', { name: parentsAddress.label }).click();

  await expectTabsToShow({ camera: /Front door/, door: /Entrance 1/, guest: /Nurse/ });
});
