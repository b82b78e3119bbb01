// Synthesizes the chime: three rising bell notes. Run: npx tsx scripts/generateChime.ts
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/sounds/chime.wav';
/** The highest partial is under 6 kHz, so this rate loses nothing. */
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const DURATION_SEC = 2.2;
const ATTACK_SEC = 0.006;
const FADE_OUT_SEC = 0.4;
const PEAK_AMPLITUDE = 0.8;

/** D5, A5 and E6: two stacked fifths. */
const NOTES = [
  { frequencyHz: 587.33, startSec: 0, gain: 0.9 },
  { frequencyHz: 880, startSec: 0.16, gain: 0.85 },
  { frequencyHz: 1318.51, startSec: 0.36, gain: 0.7 },
];

/** Higher partials decay faster, as in a struck bar. The detuned one adds a slow beat. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySec: 0.5 },
  { frequencyRatio: 1.003, gain: 0.25, decaySec: 0.6 },
  { frequencyRatio: 2, gain: 0.22, decaySec: 0.25 },
  { frequencyRatio: 4.07, gain: 0.07, decaySec: 0.08 },
];

function calculateSample(timeSec: number): number {
  let sample = 0;
  for (const note of NOTES.filter(({ startSec }) => startSec <= timeSec)) {
    const elapsedSec = timeSec - note.startSec;
    const attackGain = Math.min(elapsedSec / ATTACK_SEC, 1);
    for (const { frequencyRatio, gain, decaySec } of PARTIALS) {
      const envelope = attackGain * Math.exp(-elapsedSec / decaySec);
      const phase = 2 * Math.PI * note.frequencyHz * frequencyRatio * elapsedSec;
      sample += note.gain * gain * envelope * Math.sin(phase);
    }
  }
  return sample * Math.min((DURATION_SEC - timeSec) / FADE_OUT_SEC, 1);
}

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM, which both systems accept for notifications. */
function encodeWav(samples: number[]): Buffer {
  const body = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    body.writeInt16LE(Math.round(sample * 32_767), index * BYTES_PER_SAMPLE),
  );

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + body.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(body.length, 40);
  return Buffer.concat([header, body]);
}

const samples = Array.from({ length: Math.round(DURATION_SEC * SAMPLE_RATE_HZ) }, (_, index) =>
  calculateSample(index / SAMPLE_RATE_HZ),
);
const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
writeFileSync(OUTPUT_PATH, encodeWav(samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE)));
