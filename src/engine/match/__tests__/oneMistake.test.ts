import fc from 'fast-check';
import { isSameMoment } from '../../../domain/time';
import { correctStints } from '../commands/stints';
import { endsMoved, heirOf, playedInstead } from '../commands/stints/plans';
import { editEvents } from '../commands/corrections';
import { undo } from '../commands/undo';
import { handoversOffered } from '../queries/effects';
import { endOfPeriod, stintsOf } from '../queries/stints';
import { diceFrom } from './model/dice';
import { checkInvariants } from './model/invariants';
import { entered, EVERYONE, stintsIn, trueMatch } from './model/trueMatch';

const isCardBeat = ({ event }) => ['yellow', 'red'].includes(event?.type);
const cardsOf = (beats, number) =>
  beats.filter(beat => isCardBeat(beat) && beat.event.number === number);

/** Could have been entered for this stretch without the app objecting. */
const isFree = (beats, { start, end }, number) =>
  number &&
  cardsOf(beats, number).length === 0 &&
  beats.slice(start, end).every(({ five }) => !five.includes(number));

/** Enters the match with `wrong` in the stretch, and credited with what was done in it. */
function mistaken(beats, { number, start, end }, wrong) {
  const swapped = n => (n === number ? wrong : n);
  const isCredited = (beat, index) =>
    beat.event &&
    index > start &&
    index <= end &&
    (!isCardBeat(beat) || cardsOf(beats, number).length === 1) &&
    (beat.event.type !== 'red' || isFree(beats, { start }, wrong));
  return entered(
    beats.map((beat, index) => ({
      ...beat,
      five: index >= start && index < end ? beat.five.map(swapped) : beat.five,
      event: isCredited(beat, index)
        ? { ...beat.event, number: swapped(beat.event.number) }
        : beat.event,
    })),
  );
}

function timesOf(beats, { start, end }, { record }) {
  const { period, clockMs } = beats[start];
  const last =
    beats[end]?.period === period ? beats[end] : endOfPeriod(record, period);
  return { from: { period, clockMs }, to: { period, clockMs: last.clockMs } };
}

const relieved = (beats, { number, start }) =>
  beats[start - 1]?.five[beats[start].five.indexOf(number)];

function some(dice, candidates) {
  fc.pre(candidates.length > 0);
  return dice.pick(candidates);
}

const someoneFree = (beats, dice, stretch) =>
  some(
    dice,
    EVERYONE.filter(n => isFree(beats, stretch, n)),
  );

function givenBack(beats, stint, wrong) {
  const match = mistaken(beats, stint, wrong);
  const replacement = { onId: match.id(stint.number), offId: match.id(wrong) };
  return [match, playedInstead(replacement, timesOf(beats, stint, match))];
}

/** Stints that began with a substitution and last more than one beat. */
const reliefs = beats =>
  stintsIn(beats).filter(
    stint =>
      beats[stint.start].clockMs > 0 &&
      stint.end - stint.start > 1 &&
      isFree(beats, stint, relieved(beats, stint)),
  );

const within = (dice, { start, end }) => start + 1 + dice.upTo(end - start - 2);

const listed = (match, number, from) =>
  stintsOf(match.record, match.id(number)).find(stint =>
    isSameMoment(stint.from, from),
  );

/** Each gives the match as it was entered, and the plan that puts it right. */
const MISTAKES = {
  'a wrong player'(beats, dice) {
    const stint = dice.pick(stintsIn(beats));
    return givenBack(beats, stint, someoneFree(beats, dice, stint));
  },
  'a wrong starter'(beats, dice) {
    const stint = dice.pick(stintsIn(beats).filter(({ start }) => start === 0));
    return givenBack(beats, stint, someoneFree(beats, dice, stint));
  },
  'a missed stint'(beats, dice) {
    const stint = some(dice, reliefs(beats));
    return givenBack(beats, stint, relieved(beats, stint));
  },
  'a stint that never happened'(beats, dice) {
    const real = some(
      dice,
      stintsIn(beats).filter(({ start, end }) => end - start > 1),
    );
    const stretch = { ...real, start: within(dice, real) };
    const wrong = someoneFree(beats, dice, real);
    fc.pre(!beats[real.end]?.five.includes(wrong));
    const match = mistaken(beats, stretch, wrong);
    const stint = listed(match, wrong, beats[stretch.start]);
    const onId = heirOf(match.record, stint).personId;
    return [match, playedInstead({ onId, offId: stint.personId }, stint)];
  },
  'a wrong time'(beats, dice) {
    const real = some(dice, reliefs(beats));
    const late = within(dice, real);
    const match = mistaken(
      beats,
      { ...real, end: late },
      relieved(beats, real),
    );
    const stint = listed(match, real.number, beats[late]);
    return [match, endsMoved(stint, timesOf(beats, real, match))];
  },
};

const figures = match =>
  EVERYONE.map(number => ({
    ...match.figures(number),
    role: match.record.players.find(each => each.number === number).role,
  }));

/** `mistake` gives the match as it was entered, and the one command that should restore it. */
function expectOneCorrection(mistake) {
  const restores = (periods, rolls) => {
    const dice = diceFrom(rolls);
    const beats = trueMatch(dice, periods);
    const [match, command] = mistake(beats, dice);
    const { events, players, slots } = match.record;

    expect(figures(match.run(command))).toEqual(figures(entered(beats)));
    checkInvariants(match);
    expect(match.run(undo).record).toMatchObject({ events, players, slots });
  };
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 4 }),
      fc.noShrink(fc.array(fc.nat(), { minLength: 401, maxLength: 401 })),
      restores,
    ),
    {
      seed: 10,
      numRuns: Number(process.env.MODEL_MATCHES ?? 25),
      unbiased: true,
    },
  );
}

test.each(Object.keys(MISTAKES))(
  'one correction puts right %s, and Undo takes it back',
  name => {
    expectOneCorrection((beats, dice) => {
      const [match, plan] = MISTAKES[name](beats, dice);
      const before = match.record;
      const offered = handoversOffered(
        before,
        match.run(correctStints(plan)).record,
      );
      match.record = before;
      return [match, correctStints(plan, offered)];
    });
  },
);

test('one edit in the log puts right a change entered early or late', () => {
  expectOneCorrection((beats, dice) => {
    const isOppGoal = beat => beat?.event?.type === 'oppGoal';
    const way = dice.pick([-1, 1]);
    const { start } = some(
      dice,
      stintsIn(beats).filter(
        each =>
          beats[each.start].clockMs > 0 && isOppGoal(beats[each.start + way]),
      ),
    );
    const wrong = [...beats];
    const [lagging, leading] =
      way > 0 ? [start, start - 1] : [start - 1, start];
    wrong[lagging] = { ...beats[lagging], five: beats[leading].five };
    const match = entered(wrong);
    const action = match
      .eventsOf('sub')
      .filter(event => isSameMoment(event, beats[start + way]));
    const { clockMs } = beats[start];
    return [match, editEvents(action.map(event => ({ ...event, clockMs })))];
  });
});
