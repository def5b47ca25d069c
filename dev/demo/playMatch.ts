import type { MatchRecord } from '../../src/domain/match';
import { currentPeriodOf } from '../../src/domain/periods';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { TeamRecord } from '../../src/domain/team';
import { addGuest } from '../../src/engine/guests/roster';
import { adjustClock } from '../../src/engine/match/commands/clock';
import type { Command } from '../../src/engine/match/commands/command';
import {
  endPeriod,
  startPeriod,
} from '../../src/engine/match/commands/periods';
import { recordEvent } from '../../src/engine/match/commands/recording';
import {
  createDraft,
  editDetails,
  kickOff,
} from '../../src/engine/match/commands/setup';
import { changeLineup } from '../../src/engine/match/commands/substitutions';
import type { Happening } from '../../src/engine/match/events';
import { replay } from '../../src/engine/match/replay';
import type { Context } from '../../src/engine/outcome';

/** Defender, wings and pivot, by shirt number. */
const LINES = [
  [4, 7, 20, 9],
  [2, 5, 8, 10],
  [3, 6, 21, 11],
];

const GUESTS = [20, 21];
/** In most second halves, these take turns in the guests' places. */
const STAND_INS = [5, 8, 10, 2];

/** The same numbers between 0 and 1 for the same seed. */
function randomFrom(seed: number) {
  let state = (seed + 1) * 7919;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

type Plan = {
  seed: number;
  /** About this many. */
  events: number;
  /** Stops, paused, at this time in the second half. */
  liveAtMs?: number;
};

/** A believable match with two guests and three rotating lines, played through the engine. */
export function playMatch(
  team: TeamRecord,
  opponentId: string,
  plan: Plan,
  context: Context,
): MatchRecord {
  const random = randomFrom(plan.seed);
  let record = createDraft(team, DEFAULT_SETTINGS, context);
  const run = (command: Command) => {
    const outcome = command(record, context);
    record = outcome.ok ? outcome.value : record;
  };
  let changes = 0;
  const orStandIn = (number: number) =>
    plan.seed > 1 && record.match.currentPeriod > 1 && GUESTS.includes(number)
      ? STAND_INS[(changes + plan.seed) % STAND_INS.length]
      : number;
  function changeLine() {
    const [GK, DEF, LW, RW, PIV] = [
      1,
      ...(LINES[[0, 1, 0, 1, 2][changes % 5] ?? 0] ?? []).map(orStandIn),
    ].map(
      number => record.players.find(player => player.number === number)?.id,
    );
    changes += 1;
    run(changeLineup({ GK, DEF, LW, RW, PIV }));
  }
  function happening(): Happening | undefined {
    const { lineup, figures } = replay(record);
    const outfield = [lineup.PIV, lineup.LW, lineup.RW, lineup.DEF];
    const turn = Math.floor(random() ** 1.6 * 4);
    const [playerId = '', secondPlayerId] = [
      outfield[turn],
      outfield[(turn + 1) % 4],
    ];
    const odds: [number, Happening][] = [
      [0.065, { type: 'goal', playerId, secondPlayerId }],
      [0.11, { type: 'oppGoal' }],
      [0.2, { type: 'foul', playerId }],
      [0.3, { type: 'oppFoul' }],
      [
        0.32,
        {
          type: figures.get(playerId)?.yellows ? 'foul' : 'yellow',
          playerId,
          countsAsFoul: true,
        },
      ],
      [0.335, { type: 'timeout' }],
      [0.35, { type: 'oppTimeout' }],
      [0.56, { type: 'save', playerId: lineup.GK }],
    ];
    const roll = random();
    return odds.find(([upTo]) => roll < upTo)?.[1];
  }
  function playUntil(clockMs: number, events: number) {
    while (record.events.length < events) {
      const stepMs =
        (clockMs - record.match.clockMs) / (events - record.events.length + 4);
      run(adjustClock(Math.floor(stepMs * (1.3 + 2 * random()))));
      const next = happening();
      next ? run(recordEvent(next)) : changeLine();
    }
    run(adjustClock(clockMs - record.match.clockMs));
  }

  const fullMs = currentPeriodOf(record.match).lengthMs;
  run(editDetails({ opponentId, competition: 'League' }));
  run(addGuest({ name: 'Leo', number: 20, position: 'WING' }));
  run(
    addGuest({
      name: ['Tiago', 'Samu', 'Yeray'][plan.seed % 3] ?? '',
      number: 21,
    }),
  );
  changeLine();
  run(kickOff(team.players, DEFAULT_SETTINGS));
  playUntil(fullMs, plan.events / 2);
  run(endPeriod(fullMs));
  run(startPeriod);
  playUntil(plan.liveAtMs ?? fullMs, plan.events);
  if (plan.liveAtMs === undefined) {
    run(endPeriod(fullMs));
  }
  return record;
}
