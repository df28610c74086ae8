import { screen } from '@testing-library/react-native';

import { getLineId } from '@/domain/characters/lines';
import { CHARACTER_SCRIPTS } from '@/locales/characters';

import { configureAppTests, launchOnboardedApp, launchWithRunningTimer } from './renderedApp';
import { completeSession, pressButton } from './userActions';

configureAppTests();

it("marks the timer's line as shown, and not that of the hidden Home", async () => {
  const device = await launchWithRunningTimer();

  const { shownLineIds } = JSON.parse(device.getStoredValues()['ahem:nudges']!).data;

  expect(shownLineIds).toHaveLength(1);
  expect(CHARACTER_SCRIPTS.default.moments.running.map(getLineId)).toContain(shownLineIds[0]);
});

describe('while the app is never idle', () => {
  const originalRequestIdleCallback = globalThis.requestIdleCallback;

  async function showCompletion() {
    const device = await launchOnboardedApp();
    globalThis.requestIdleCallback = () => 0;
    await completeSession(device);
  }

  afterEach(() => {
    globalThis.requestIdleCallback = originalRequestIdleCallback;
  });

  it('shows the completion without updating the hidden Home', async () => {
    await showCompletion();

    expect(screen.getByTestId('today-minutes', { hidden: true })).toHaveTextContent('0');
  });

  it('updates Home when it appears', async () => {
    await showCompletion();

    await pressButton('Continue');

    expect(screen.getByTestId('today-minutes')).toHaveTextContent('25');
  });
});
