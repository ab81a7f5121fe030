// Synthesises the tones into both native projects. Run it from the project's root.
import {writeFileSync} from 'node:fs';

const FOLDERS = ['android/app/src/main/res/raw', 'ios/Sfiora/Sounds'];
const SAMPLE_RATE = 44100;
const PEAK = 0.7 * 0x7fff;
const FADE_SAMPLES = 0.008 * SAMPLE_RATE;

// High notes, to stand out from the hum of a plant room.
const TONES = {
  read_start: [{hertz: 1760, seconds: 0.1}],
  write_complete: [
    {hertz: 1568, seconds: 0.11},
    {hertz: 2349, seconds: 0.21},
  ],
};

/** A sine wave, faded at both ends so that it does not click. */
function noteSamples({hertz, seconds}) {
  const length = Math.round(seconds * SAMPLE_RATE);
  return Array.from({length}, (_, index) => {
    const fromEdge = Math.min(index, length - 1 - index);
    const fade = Math.min(1, fromEdge / FADE_SAMPLES);
    const wave = Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE);
    return Math.round(PEAK * fade * wave);
  });
}

function toWav(samples) {
  const wav = Buffer.alloc(44 + 2 * samples.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(sample, 44 + 2 * index));
  return wav;
}

for (const [name, notes] of Object.entries(TONES)) {
  const wav = toWav(notes.flatMap(noteSamples));
  for (const folder of FOLDERS) {
    writeFileSync(`${folder}/${name}.wav`, wav);
  }
}
