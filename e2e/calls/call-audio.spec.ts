import { test as baseTest, expect, simulator } from '../support';
import { clickCallButton, getCallScreen, getHistoryRow, openCallHistory } from './call-screen';

const MICROPHONE_TONE_HZ = 1000;
const PANEL_TONE_HZ = 440;
const TONE_TOLERANCE_HZ = 50;
const MAX_SILENCE_LEVEL = 0.01;

/** Runs in the page. */
function replaceMicrophoneWithTone(frequency: number) {
  navigator.mediaDevices.getUserMedia = async () => {
    const context = new AudioContext();
    const destination = context.createMediaStreamDestination();
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(new GainNode(context, { gain: 0.5 })).connect(destination);
    oscillator.start();
    return destination.stream;
  };
}

/** Runs in the page. */
function createAnalyser(element: HTMLAudioElement): AnalyserNode {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 8192 });
  context.createMediaStreamSource(element.srcObject as MediaStream).connect(analyser);
  return analyser;
}

/** Runs in the page. */
function getPeakFrequency(analyser: AnalyserNode): number {
  const levels = new Float32Array(analyser.frequencyBinCount);
  analyser.getFloatFrequencyData(levels);
  return (levels.indexOf(Math.max(...levels)) * analyser.context.sampleRate) / analyser.fftSize;
}

async function getPanelAudio(panelCallId: string) {
  const { mediaSessions } = await simulator.getCall(panelCallId);
  return mediaSessions.find(({ kind }) => kind === 'audio')?.receivedAudio;
}

async function expectTone(getFrequency: () => Promise<number | undefined>, expectedHz: number) {
  const getDeviation = async () => Math.abs(((await getFrequency()) ?? 0) - expectedHz);
  await expect.poll(getDeviation, `Hz from ${expectedHz}`).toBeLessThan(TONE_TOLERANCE_HZ);
}

function expectPanelToHearMicrophone(panelCallId: string) {
  return expectTone(
    async () => (await getPanelAudio(panelCallId))?.frequencyHz,
    MICROPHONE_TONE_HZ,
  );
}

const test = baseTest.extend<{ panelCallId: string }>({
  /** The simulator's id of a call that the resident has accepted. */
  async panelCallId({ page, resident }, provide) {
    await page.addInitScript(replaceMicrophoneWithTone, MICROPHONE_TONE_HZ);
    await openCallHistory(page);
    const { callId } = await simulator.startCall(resident.contract);
    await clickCallButton(page, 'Accept');
    await expect(getCallScreen(page)).toContainText('Talking');
    await provide(callId);
  },
});

test("the panel hears the phone's tone", async ({ panelCallId }) => {
  await expectPanelToHearMicrophone(panelCallId);
});

test("the phone plays the panel's tone", async ({ page, panelCallId: _panelCallId }) => {
  const audio = page.getByTestId('call-audio');
  const analyser = await audio.evaluateHandle(createAnalyser);

  await expectTone(() => analyser.evaluate(getPeakFrequency), PANEL_TONE_HZ);
  await expect(audio).toHaveJSProperty('paused', false);
});

test('the panel hears silence after Mute', async ({ page, panelCallId }) => {
  await expectPanelToHearMicrophone(panelCallId);

  await clickCallButton(page, 'Mute');

  await expect
    .poll(async () => (await getPanelAudio(panelCallId))?.level)
    .toBeLessThan(MAX_SILENCE_LEVEL);
});

test('End closes the media and records an answered call', async ({ page, panelCallId }) => {
  await clickCallButton(page, 'End');

  await expect(getHistoryRow(page, 'Answered')).toBeVisible();
  await expect
    .poll(() => simulator.getCall(panelCallId))
    .toMatchObject({ isActive: false, mediaSessions: [] });
});
