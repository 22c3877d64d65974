// Writes assets/sounds. Run by hand: the output depends on the versions of espeak-ng and lame.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { SILENCE_FILE_DURATION_MS } from '../src/audio/silence-duration';
import englishStrings from '../src/locales/en/audio.json';
import hindiStrings from '../src/locales/hi/audio.json';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 24_000;
const MAX_SAMPLE_VALUE = 32_767;
const RAW_INPUT_ARGUMENTS = ['-r', '-s', String(SAMPLE_RATE_HZ / 1000)];

const BELL_DURATION_SEC = 2;
const BELL_ATTACK_SEC = 0.004;
const BELL_FREQUENCY_HZ = 660;
/** A struck bell's partials are inharmonic, and each close pair beats slowly. */
const BELL_PARTIALS = [
  { frequencyRatio: 1, amplitude: 0.2, decaySec: 0.9 },
  { frequencyRatio: 1.005, amplitude: 0.08, decaySec: 0.9 },
  { frequencyRatio: 2.71, amplitude: 0.09, decaySec: 0.5 },
  { frequencyRatio: 2.718, amplitude: 0.04, decaySec: 0.5 },
  { frequencyRatio: 5.15, amplitude: 0.04, decaySec: 0.22 },
  { frequencyRatio: 8.2, amplitude: 0.015, decaySec: 0.1 },
];

function calculateBellAmplitude(timeSec: number): number {
  const envelope =
    Math.min(1, timeSec / BELL_ATTACK_SEC) * (1 - (timeSec / BELL_DURATION_SEC) ** 3);
  const partialSum = BELL_PARTIALS.reduce((sum, { frequencyRatio, amplitude, decaySec }) => {
    const phase = 2 * Math.PI * BELL_FREQUENCY_HZ * frequencyRatio * timeSec;
    return sum + amplitude * Math.exp(-timeSec / decaySec) * Math.sin(phase);
  }, 0);
  return envelope * partialSum;
}

function renderSamples(durationSec: number, getAmplitude: (timeSec: number) => number) {
  return Int16Array.from(
    { length: durationSec * SAMPLE_RATE_HZ },
    (_, sampleIndex) => getAmplitude(sampleIndex / SAMPLE_RATE_HZ) * MAX_SAMPLE_VALUE,
  );
}

/** Returns WAV data, in the voice and at the speed of the catalog's instruction clips. */
function synthesizeSpeech(text: string, language: string): Buffer {
  const options = ['--stdin', '--stdout', '-b', '1', '-v', language, '-s', '145'];
  // The Hindi voice mispronounces एँ.
  return execFileSync('espeak-ng', options, { input: text.replaceAll('एँ', 'एं') });
}

function writeMp3(name: string, input: NodeJS.ArrayBufferView, lameArguments: string[]) {
  const options = ['--quiet', '-m', 'm', '--noreplaygain', '-t', ...lameArguments, '-', '-'];
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.mp3`, execFileSync('lame', options, { input }));
}

const bellSamples = renderSamples(BELL_DURATION_SEC, calculateBellAmplitude);
writeMp3('bell', bellSamples, [...RAW_INPUT_ARGUMENTS, '-b', '48']);

const silenceSamples = renderSamples(SILENCE_FILE_DURATION_MS / 1000, () => 0);
writeMp3('silence', silenceSamples, [...RAW_INPUT_ARGUMENTS, '-b', '8', '--resample', '16']);

for (const [language, { prompts }] of Object.entries({ en: englishStrings, hi: hindiStrings })) {
  for (const [name, text] of Object.entries(prompts)) {
    writeMp3(`${name}-${language}`, synthesizeSpeech(text, language), ['-b', '32']);
  }
}
