import { findResumeStepIndex } from '@/practice/resume-step';

import { getAhutiChant } from './ahuti-chant';
import { reducePlayerState } from './player-reducer';
import {
  countCompletedSteps,
  createPlayerState,
  getAhutiCount,
  sumAhutiCounts,
} from './player-state';
import { createRite } from './rite';
import { advanceTiming, countMinutes, resumeTiming } from './rite-timing';
import { parseRiteOptions } from './route-options';

const AUDIO_FILE = { path: '/audio/ghee.mp3', durationMs: 12_000 };
const MANTRA = {
  id: 'ghee',
  original: 'ॐ अग्नये स्वाहा।\nइदमग्नये न मम॥\nॐ सोमाय स्वाहा।\nइदं सोमाय न मम॥',
  audioUrl: AUDIO_FILE.path,
  lineOffsetsMs: [0, 3000, 6000, 9000],
};
const POOJA = {
  mantras: [MANTRA],
  audioFiles: [AUDIO_FILE],
  steps: [
    { id: 'ghee', type: 'ahuti', mantraId: 'ghee', ahutiTarget: 2, pauseSec: 5 },
    { id: 'tend-fire', type: 'standard' },
    { id: 'shanti', type: 'standard', pauseSec: 5 },
  ],
};

describe('reducePlayerState', () => {
  const END = { type: 'endSegment' };
  const SVAHA = { type: 'reachSvaha' };
  const TAP = { type: 'tapAhuti', isAudioRunning: true };
  const UNDO = { type: 'undoAhuti' };
  const setHandsFree = (isHandsFree) => ({ type: 'setHandsFree', isHandsFree });
  const completeStep = (stepIndex) => ({ type: 'completeStep', stepIndex });
  const selectStep = (stepIndex) => ({ type: 'selectStep', stepIndex });

  function reduceActions(...actions) {
    const rite = createRite(POOJA, { isExperienced: false, mainAhutiTarget: null });
    return actions.reduce(reducePlayerState, createPlayerState(rite, null, true));
  }

  test('completing the same step twice advances once', () => {
    expect(reduceActions(completeStep(0), completeStep(0)).stepIndex).toBe(1);
  });

  test('a step performed twice is counted once, and a skipped step is not counted', () => {
    const actions = [completeStep(0), selectStep(0), completeStep(0), selectStep(2)];

    expect(countCompletedSteps(reduceActions(...actions, completeStep(2)))).toBe(2);
  });

  test('a finished rite ignores every action', () => {
    const state = reduceActions(selectStep(2), completeStep(2));

    expect(reducePlayerState(state, selectStep(0))).toBe(state);
  });

  test.each([-1, 3])('selecting step index %i changes nothing', (stepIndex) => {
    expect(reduceActions(selectStep(stepIndex)).stepIndex).toBe(0);
  });

  test.each([
    ['before', [TAP, SVAHA]],
    ['after', [SVAHA, TAP]],
    ['before and after', [TAP, TAP, SVAHA, TAP]],
  ])('a tap %s a guided svaha counts that ahuti once', (_, actions) => {
    expect(getAhutiCount(reduceActions(END, ...actions))).toBe(1);
  });

  test('every tap counts while guidance is paused', () => {
    const pausedTap = { ...TAP, isAudioRunning: false };

    expect(getAhutiCount(reduceActions(END, pausedTap, pausedTap))).toBe(2);
  });

  test('the count stops at the target', () => {
    expect(sumAhutiCounts(reduceActions(setHandsFree(false), TAP, TAP, TAP, UNDO))).toBe(1);
  });

  test('undo stops at 0', () => {
    expect(getAhutiCount(reduceActions(UNDO, TAP))).toBe(1);
  });

  test('undo during the countdown returns to the last ahuti', () => {
    const { segment } = reduceActions(END, SVAHA, END, SVAHA, END, UNDO);

    expect(segment).toMatchObject({ type: 'ahuti', chant: { ahutiNumber: 2 } });
  });

  test('without hands-free a chant is not counted, and a tap starts the next one', () => {
    const actions = [setHandsFree(false), END, SVAHA, END];

    expect(getAhutiCount(reduceActions(...actions))).toBe(0);
    expect(reduceActions(...actions, TAP).segment.chant.ahutiNumber).toBe(2);
  });

  test('turning hands-free on chants the ahuti that was waiting for a tap', () => {
    const { segment } = reduceActions(setHandsFree(false), END, END, setHandsFree(true));

    expect(segment.chant.ahutiNumber).toBe(1);
  });

  test('turning hands-free off cancels a countdown', () => {
    const state = reduceActions(selectStep(2), END, setHandsFree(false), END);

    expect(state).toMatchObject({ isFinished: false, segment: { type: 'ended' } });
  });
});

describe('getAhutiChant', () => {
  const step = { mantra: MANTRA, mantraAudioFile: AUDIO_FILE };

  test('includes "na mama", and counts within the svaha line', () => {
    expect(getAhutiChant(step, 0)).toMatchObject({
      startLineIndex: 0,
      endLineIndex: 2,
      audio: { clip: { fromMs: 0, toMs: 5800 }, svahaMs: 2200 },
    });
  });

  test('plays the last ahuti of a later round to the end of the clip', () => {
    expect(getAhutiChant(step, 3)).toMatchObject({
      ahutiNumber: 4,
      audio: { clip: { fromMs: 6000, toMs: undefined }, svahaMs: 8200 },
    });
  });

  test('plays a recording without line timings whole, for all of its ahutis', () => {
    const recordedStep = { ...step, mantra: { ...MANTRA, lineOffsetsMs: undefined } };

    expect(getAhutiChant(recordedStep, 0)).toMatchObject({
      ahutiNumber: 2,
      endLineIndex: 4,
      audio: { clip: { fromMs: undefined, toMs: undefined } },
    });
  });
});

describe('the timing of a rite', () => {
  const TZ = 'Asia/Kolkata';
  const parseTime = (time) => Date.parse(`2027-10-${time}:00+05:30`);
  const recordTimes = (startTime, ...times) =>
    times.reduce(
      (timing, time) => advanceTiming(timing, parseTime(time), TZ),
      resumeTiming(null, parseTime(startTime), TZ),
    );

  test.each([
    ['runs across midnight', ['26T23:50', '27T00:10'], '2027-10-26', 20],
    ['is left open overnight', ['26T18:00', '26T18:10', '27T06:00', '27T06:05'], '2027-10-27', 15],
    ['has its clock set back', ['26T18:00', '26T18:10', '26T17:10', '26T17:12'], '2027-10-26', 12],
  ])('that %s', (_, times, expectedDate, expectedMinutes) => {
    const timing = recordTimes(...times);

    expect([timing.localDate, countMinutes(timing)]).toEqual([expectedDate, expectedMinutes]);
  });
});

test('a saved step that an update removed resumes at the first step not completed', () => {
  expect(findResumeStepIndex(POOJA.steps, { stepId: 'gone', completedStepIds: ['ghee'] })).toBe(1);
});

test.each(['0', '-3', '12', 'many', undefined])('ahutis=%s keeps the default target', (ahutis) => {
  expect(parseRiteOptions({ ahutis }, true).mainAhutiTarget).toBeNull();
});

test('a pooja ignores experienced=1, since its steps have no title audio', () => {
  expect(parseRiteOptions({ experienced: '1' }, false).isExperienced).toBe(false);
});
