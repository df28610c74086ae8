import { synthesizeWav, type Timbre } from './synthesizer';

const FREQUENCIES_HZ = { G4: 392, C5: 523.25, E5: 659.26, G5: 783.99, C6: 1046.5 };

/** Harmonics that decay from the top, like a vowel that closes into a hum. */
const VOICE_TIMBRE: Timbre = {
  partials: [
    { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.5 },
    { frequencyRatio: 2, amplitude: 0.55, decaySeconds: 0.2 },
    { frequencyRatio: 3, amplitude: 0.4, decaySeconds: 0.12 },
    { frequencyRatio: 4, amplitude: 0.15, decaySeconds: 0.08 },
    { frequencyRatio: 5, amplitude: 0.08, decaySeconds: 0.05 },
  ],
  attackSeconds: 0.012,
  releaseSeconds: 0.06,
};

/** A soft mallet on a metal bar. The detuned second partial adds slow beating. */
const CHIME_TIMBRE: Timbre = {
  partials: [
    { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.5 },
    { frequencyRatio: 1.003, amplitude: 0.25, decaySeconds: 0.6 },
    { frequencyRatio: 2, amplitude: 0.2, decaySeconds: 0.25 },
    { frequencyRatio: 4, amplitude: 0.08, decaySeconds: 0.07 },
  ],
  attackSeconds: 0.006,
  releaseSeconds: 0.45,
};

/** "A-hem": a short low note, a rest, then a stressed higher note whose pitch falls. */
export function buildNudgeSound(): Uint8Array {
  return synthesizeWav(
    [
      {
        startSeconds: 0,
        durationSeconds: 0.11,
        frequencyHz: FREQUENCIES_HZ.G4,
        glideSemitones: 1,
        gain: 0.7,
      },
      {
        startSeconds: 0.16,
        durationSeconds: 0.3,
        frequencyHz: FREQUENCIES_HZ.E5,
        glideSemitones: -4,
        gain: 1,
      },
    ],
    VOICE_TIMBRE,
  );
}

/** A rising C major arpeggio. */
export function buildCompletionSound(): Uint8Array {
  return synthesizeWav(
    [
      { startSeconds: 0, durationSeconds: 1.5, frequencyHz: FREQUENCIES_HZ.C5, gain: 0.9 },
      { startSeconds: 0.12, durationSeconds: 1.38, frequencyHz: FREQUENCIES_HZ.E5, gain: 0.8 },
      { startSeconds: 0.24, durationSeconds: 1.26, frequencyHz: FREQUENCIES_HZ.G5, gain: 0.8 },
      { startSeconds: 0.4, durationSeconds: 1.1, frequencyHz: FREQUENCIES_HZ.C6, gain: 0.9 },
    ],
    CHIME_TIMBRE,
  );
}
