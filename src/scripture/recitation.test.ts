import { getLineRanges, getRecitedLineIndex } from './line-timing';
import { buildRepeatCues, isUserTurn } from './repeat-cues';

const AUDIO_FILE = { path: '/audio/mantra.mp3', durationMs: 7500 };
const PASSAGE = { audioUrl: AUDIO_FILE.path, lineOffsetsMs: [0, 3000] };
const CLIP = { type: 'clip', path: AUDIO_FILE.path };

test('a line ends where the next begins, and the last at the end of the clip', () => {
  expect(getLineRanges([0, 3000], 7500)).toEqual([
    { fromMs: 0, toMs: 3000 },
    { fromMs: 3000, toMs: 7500 },
  ]);
});

test.each([
  [0, 0],
  [2999, 0],
  [3000, 1],
  [9000, 1],
])('at %i ms the recited line is %i', (positionMs, expectedIndex) => {
  expect(getRecitedLineIndex(PASSAGE, { cue: CLIP, positionMs })).toBe(expectedIndex);
});

test.each([
  ['nothing plays', PASSAGE, null],
  ['another clip plays', PASSAGE, { type: 'clip', path: '/audio/other.mp3' }],
  ['an ordinary silence plays', PASSAGE, { type: 'silence', durationMs: 5000 }],
  ['the clip has no line timings', { audioUrl: AUDIO_FILE.path }, CLIP],
])('no line is recited when %s', (_, passage, cue) => {
  expect(getRecitedLineIndex(passage, { cue, positionMs: 100 })).toBeNull();
});

test('each line is followed by a silence as long as it took at the chosen rate', () => {
  const cues = buildRepeatCues(AUDIO_FILE, PASSAGE.lineOffsetsMs, { rate: 0.75 });

  expect(cues).toMatchObject([
    { ...CLIP, rate: 0.75, fromMs: 0, toMs: 2800 },
    { type: 'silence', durationMs: 4000 },
    { ...CLIP, rate: 0.75, fromMs: 3000, toMs: undefined },
    { type: 'silence', durationMs: 6000 },
  ]);
  expect(cues.map(isUserTurn)).toEqual([false, true, false, true]);
});

test('a repeated line stays highlighted through its repetitions and silences', () => {
  const cues = buildRepeatCues(AUDIO_FILE, PASSAGE.lineOffsetsMs, { repeatCount: 2 });

  const lineIndexes = cues.map((cue) =>
    getRecitedLineIndex(PASSAGE, { cue, positionMs: cue.fromMs ?? 0 }),
  );

  expect(lineIndexes).toEqual([0, 0, 0, 0, 1, 1, 1, 1]);
});

test('a clip without line timings is repeated whole', () => {
  expect(buildRepeatCues(AUDIO_FILE, undefined)).toMatchObject([
    { ...CLIP, fromMs: 0, toMs: undefined },
    { type: 'silence', durationMs: 7500 },
  ]);
});
