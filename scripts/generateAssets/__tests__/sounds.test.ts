import { WaveFile } from 'wavefile';

import { buildCompletionSound, buildNudgeSound } from '../sounds';

describe.each([
  { name: 'nudge', buildSound: buildNudgeSound },
  { name: 'completion', buildSound: buildCompletionSound },
])('the $name sound', ({ buildSound }) => {
  const waveFile = new WaveFile(buildSound());
  const samples = Array.from(waveFile.getSamples());

  it('is 16-bit mono PCM', () => {
    expect(waveFile.fmt).toMatchObject({ audioFormat: 1, numChannels: 1, bitsPerSample: 16 });
  });

  it('starts and ends at zero amplitude', () => {
    expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
  });

  it('peaks between half scale and clipping', () => {
    const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);

    expect(peak).toBeGreaterThan(16_384);
    expect(peak).toBeLessThan(32_767);
  });
});
