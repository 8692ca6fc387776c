import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {WaveFile} from 'wavefile';

const SAMPLE_RATE_HZ = 22050;
const LENGTH_S = 2;
const FULL_SCALE = 32767;

// Sudden, loud or shrill sounds upset many autistic children, so each note
// swells in, has no high overtones, and the whole peaks at -9 dBFS.
const PEAK = 0.35;
const SWELL_S = 0.05;
const DECAY_S = 0.45;
const FADE_OUT_S = 0.6;
const OCTAVE_GAIN = 0.12;

// G4, C5, E5: a rising major chord, which sounds like "done", not "alarm".
const NOTES = [
  {pitchHz: 392, startS: 0},
  {pitchHz: 523.25, startS: 0.24},
  {pitchHz: 659.26, startS: 0.48},
];

/** Eases from 0 to 1 without a corner, which would be heard as a click. */
function ease(progress: number): number {
  const clamped = Math.min(Math.max(progress, 0), 1);
  return (1 - Math.cos(Math.PI * clamped)) / 2;
}

function noteAt(pitchHz: number, ageS: number): number {
  const phase = 2 * Math.PI * pitchHz * ageS;
  const loudness = ease(ageS / SWELL_S) * Math.exp(-ageS / DECAY_S);
  // The octave dies away first, as on a struck wooden bar.
  const octave = OCTAVE_GAIN * loudness * Math.sin(2 * phase);
  return loudness * (Math.sin(phase) + octave);
}

function chimeAt(timeS: number): number {
  const chord = NOTES.reduce(
    (sum, {pitchHz, startS}) => sum + noteAt(pitchHz, timeS - startS),
    0,
  );
  return chord * ease((LENGTH_S - timeS) / FADE_OUT_S);
}

const wave = Array.from({length: LENGTH_S * SAMPLE_RATE_HZ}, (_, index) =>
  chimeAt(index / SAMPLE_RATE_HZ),
);
const loudest = wave.reduce((max, value) => Math.max(max, Math.abs(value)), 0);
const samples = wave.map(value =>
  Math.round((value / loudest) * PEAK * FULL_SCALE),
);

const file = new WaveFile();
file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
writeFileSync(
  path.join(__dirname, '../assets/sounds/chime.wav'),
  file.toBuffer(),
);
