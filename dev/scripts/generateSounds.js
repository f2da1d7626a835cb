// Synthesises the feedback sounds. Run with `node dev/scripts/generateSounds.js`.
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../frontend/assets/sounds');
const SAMPLE_RATE = 22050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.8 * 0x7fff;
const ATTACK_SECONDS = 0.005;

// A note is [frequency in hertz, duration in seconds]. Harmonics keep the low notes audible on small speakers.
const SOUNDS = {
  valid: {
    harmonics: [1],
    notes: [
      [1047, 0.09],
      [1568, 0.2],
    ],
  },
  refused: {
    harmonics: [1, 3, 5],
    notes: [
      [294, 0.18],
      [220, 0.3],
    ],
  },
  message: {
    harmonics: [1, 2],
    notes: [
      [880, 0.12],
      [659, 0.12],
      [880, 0.28],
    ],
  },
};

function synthesizeNote([frequency, duration], harmonics) {
  return Array.from({ length: Math.round(duration * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const envelope = Math.min(time / ATTACK_SECONDS, 1 - time / duration);
    const sum = harmonics.reduce((total, harmonic) => total + Math.sin(2 * Math.PI * frequency * harmonic * time), 0);
    return (PEAK_AMPLITUDE * envelope * sum) / harmonics.length;
  });
}

/** Encodes `samples` as a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, { harmonics, notes }] of Object.entries(SOUNDS)) {
  const samples = notes.flatMap((note) => synthesizeNote(note, harmonics));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));
}
