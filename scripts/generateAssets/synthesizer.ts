import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 44_100;
const MAX_SAMPLE_VALUE = 32_767;
/** About -2 dBFS, which leaves headroom for the phone's resampler. */
const PEAK_AMPLITUDE = 0.8;

export interface SinePartial {
  /** Multiple of the note's frequency. */
  frequencyRatio: number;
  amplitude: number;
  /** Time constant of the exponential decay. */
  decaySeconds: number;
}

export interface Timbre {
  partials: readonly SinePartial[];
  attackSeconds: number;
  releaseSeconds: number;
}

export interface Note {
  startSeconds: number;
  durationSeconds: number;
  frequencyHz: number;
  /** Pitch change from the start of the note to its end. */
  glideSemitones?: number;
  gain: number;
}

/** Rises from 0 to 1 along a half cosine. A note that starts and ends at 0 does not click. */
function getFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function synthesizeNote(note: Note, timbre: Timbre): number[] {
  const { durationSeconds, frequencyHz, glideSemitones = 0, gain } = note;
  const samples: number[] = [];
  let phase = 0;
  for (let index = 0; index < durationSeconds * SAMPLE_RATE; index += 1) {
    const seconds = index / SAMPLE_RATE;
    const envelope =
      getFadeGain(seconds / timbre.attackSeconds) *
      getFadeGain((durationSeconds - seconds) / timbre.releaseSeconds);
    let value = 0;
    for (const { frequencyRatio, amplitude, decaySeconds } of timbre.partials) {
      value += amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(frequencyRatio * phase);
    }
    samples.push(gain * envelope * value);

    const semitones = glideSemitones * (seconds / durationSeconds) ** 2;
    phase += (2 * Math.PI * frequencyHz * 2 ** (semitones / 12)) / SAMPLE_RATE;
  }
  return samples;
}

function mixNotes(notes: readonly Note[], timbre: Timbre): number[] {
  const mixedSamples: number[] = [];
  for (const note of notes) {
    const startIndex = Math.round(note.startSeconds * SAMPLE_RATE);
    synthesizeNote(note, timbre).forEach((sample, index) => {
      mixedSamples[startIndex + index] = (mixedSamples[startIndex + index] ?? 0) + sample;
    });
  }
  // A rest between two notes leaves holes in the array.
  return Array.from(mixedSamples, (sample: number | undefined) => sample ?? 0);
}

/** Returns a 16-bit mono WAV file of `notes`, normalized to `PEAK_AMPLITUDE`. */
export function synthesizeWav(notes: readonly Note[], timbre: Timbre): Uint8Array {
  const samples = mixNotes(notes, timbre);
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const pcmSamples = samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE * MAX_SAMPLE_VALUE));

  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, '16', pcmSamples);
  return waveFile.toBuffer();
}
