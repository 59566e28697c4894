// The app's sounds, synthesised so that the project owns them.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SAMPLE_RATE_HZ = 44_100;
const PEAK = 0.85;
/** Fades this long keep a note's ends from clicking. */
const FADE_SEC = 0.004;

type Note = [startSec: number, lengthSec: number, pitchHz: number];

// Told apart by shape as well as pitch, and all above 400 Hz, where a phone's speaker carries.
const SOUNDS: Record<string, Note[]> = {
  rep: [[0, 0.12, 1047]],
  // A dry tick, more than an octave under a rep.
  countdown: [[0, 0.05, 440]],
  ready: [
    [0, 0.1, 523],
    [0.11, 0.4, 784],
  ],
  // It rises from the rep tone, which plays in its opening silence.
  target: [
    [0.13, 0.18, 1319],
    [0.26, 0.18, 1568],
    [0.39, 0.45, 2093],
  ],
  // A bell struck three times, in the target's chord, since one rep can earn both.
  best: [0.13, 0.33, 0.53].flatMap((startSec): Note[] => [
    [startSec, 0.7, 2093],
    [startSec, 0.7, 3136],
  ]),
  // A race's start, long enough to be heard from across the room: three level notes, then a high one.
  'rest-over': [
    [0, 0.22, 659],
    [0.35, 0.22, 659],
    [0.7, 0.22, 659],
    [1.05, 0.8, 1319],
  ],
  attention: [
    [0, 0.15, 622],
    [0.16, 0.24, 466],
  ],
};

function noteLevel([startSec, lengthSec, pitchHz]: Note, atSec: number): number {
  const ageSec = atSec - startSec;
  if (ageSec < 0 || ageSec > lengthSec) return 0;
  const fade = Math.min(1, ageSec / FADE_SEC, (lengthSec - ageSec) / FADE_SEC);
  const turn = 2 * Math.PI * pitchHz * ageSec;
  return fade * Math.exp((-3 * ageSec) / lengthSec) * (Math.sin(turn) + 0.3 * Math.sin(2 * turn));
}

function synthesise(notes: Note[]): number[] {
  const lengthSec = Math.max(...notes.map(([start, length]) => start + length));
  const levels = Array.from({ length: Math.ceil(lengthSec * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + noteLevel(note, index / SAMPLE_RATE_HZ), 0),
  );
  const loudest = levels.reduce((most, level) => Math.max(most, Math.abs(level)), 0);
  return levels.map((level) => (PEAK * level) / loudest);
}

/** Mono, 16-bit PCM. */
function toWav(levels: number[]): Buffer {
  const wav = Buffer.alloc(44 + 2 * levels.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(2 * levels.length, 40);
  levels.forEach((level, index) => wav.writeInt16LE(Math.round(level * 32_767), 44 + 2 * index));
  return wav;
}

export function writeSounds(folder: string): void {
  for (const [name, notes] of Object.entries(SOUNDS)) {
    writeFileSync(join(folder, `${name}.wav`), toWav(synthesise(notes)));
  }
}
