import { msg, selectOrdinal, t } from '@lingui/core/macro';
import {
  cardIn,
  isChange,
  isGoal,
  sideOf,
  type EventType,
} from '../domain/eventKinds';
import type { MatchEvent, MatchRecord, Slot } from '../domain/match';
import { matchMinute } from '../domain/periods';
import { actionsOf, type ActionEntries } from '../engine/match/queries/actions';
import type { People, Person } from '../engine/match/queries/people';
import { replay, type Entry, type Tally } from '../engine/match/replay';
import { dotted, isolated, wordsFor } from '../i18n/phrases';
import { eventName } from './events';
import { formatElapsed } from './figures';
import { penaltiesLine } from './penalties';
import { nameInText, opponentInText } from './people';
import { intervalName } from './periods';

/** One action, or the end of a period, in words. The log, summary and PDF all show these. */
export type TimelineRow = {
  key: string;
  kind: Exclude<EventType, 'periodStart'> | 'secondYellow';
  period: number;
  minute: number;
  title: string;
  /** Set when the title is this one person's name. */
  person?: Person;
  detail: string;
  /** The score after a goal, or at the end of a period. */
  score?: Tally;
  /** Something that the coach may want to correct. */
  warning?: string;
  /** The first player whom the warning flags as off court. */
  offCourtId?: string;
  /** The events behind the row, less an automatic red. None for a period's end. */
  events: MatchEvent[];
};

export type Cast = { people: People; teamName: string; opponentName: string };

type Wording = Pick<TimelineRow, 'title' | 'person' | 'detail'>;

const movedTo = wordsFor<Slot>({
  GK: msg`Moved to goalkeeper`,
  DEF: msg`Moved to defender`,
  LW: msg`Moved to left wing`,
  RW: msg`Moved to right wing`,
  PIV: msg`Moved to pivot`,
});

function wordChanges(events: MatchEvent[], { people }: Cast): Wording {
  const names = (ids: (string | undefined)[]) =>
    [...new Set(ids)]
      .flatMap(id => (id ? nameInText(people.get(id)) : []))
      .join(', ');
  const subs = events.filter(({ type }) => type === 'sub');
  const on = names(subs.map(({ secondPlayerId }) => secondPlayerId));
  const off = names(subs.map(({ playerId }) => playerId));
  if (subs.length === 0) {
    const slot = events.length === 1 && events[0]?.slot;
    return {
      title: names(
        events.flatMap(each => [each.playerId, each.secondPlayerId]),
      ),
      detail: slot ? movedTo(slot) : eventName('swap'),
    };
  }
  if (!on) {
    return { title: t`${off} off`, detail: t`No replacement` };
  }
  if (!off) {
    return { title: t`${on} on`, detail: t`Substitution · empty slot` };
  }
  return subs.length === 1
    ? { title: t`${on} for ${off}`, detail: t`Substitution` }
    : { title: t`${on} on`, detail: t`${off} off` };
}

const withFlyingNote = (wording: Wording, events: MatchEvent[]): Wording =>
  events.some(({ flying }) => flying)
    ? { ...wording, detail: dotted(t`Flying goalkeeper`, wording.detail) }
    : wording;

function wordEvent(
  { event, teamFouls, secondYellow }: Entry,
  events: MatchEvent[],
  cast: Cast,
): Wording {
  const person = cast.people.get(event.playerId ?? '');
  const assistant = cast.people.get(event.secondPlayerId ?? '');
  const team = sideOf(event) === 'for' ? cast.teamName : cast.opponentName;
  const by = (detail: string, nobody = team): Wording => ({
    title: isolated(person?.shortName ?? nobody),
    person,
    detail,
  });
  switch (event.type) {
    case 'goal':
      return by(
        dotted(
          event.ownGoal ? t`By ${cast.opponentName}` : t`Goal`,
          assistant && t`assist ${nameInText(assistant)}`,
        ),
        event.ownGoal ? t`Own goal` : t`Unknown scorer`,
      );
    case 'oppGoal':
      return by(dotted(t`Goal`, opponentInText(event)));
    case 'foul':
    case 'oppFoul':
      return by(
        selectOrdinal(teamFouls ?? 0, {
          one: '#st team foul',
          two: '#nd team foul',
          few: '#rd team foul',
          other: '#th team foul',
        }),
      );
    case 'timeout':
    case 'oppTimeout':
      return by(t`Timeout`);
    case 'sub':
    case 'swap':
      return withFlyingNote(wordChanges(events, cast), events);
    case 'save':
    case 'periodStart':
    case 'periodEnd':
      return by(eventName(event.type));
    case 'yellow':
    case 'red':
    case 'oppYellow':
    case 'oppRed':
      return by(
        dotted(
          opponentInText(event),
          secondYellow ? t`Second yellow, sent off` : eventName(cardIn(event)!),
          event.onBench && t`on the bench`,
          teamFouls !== undefined && t`+1 team foul`,
        ),
      );
  }
}

function warningFor({ obstacle, offCourt }: Entry, { people }: Cast) {
  if (obstacle) {
    return t`Not counted: it could not have happened`;
  }
  const absent = offCourt.map(id => nameInText(people.get(id))).join(', ');
  return absent ? t`Not on court: ${absent}` : undefined;
}

/** A line change is told, and edited, from its substitutions. */
function subsFirst(entries: Entry[]) {
  const events = entries.map(({ event }) => event);
  return events.sort(
    (a, b) => Number(b.type === 'sub') - Number(a.type === 'sub'),
  );
}

/** The row for the entries of one action. */
export function actionRow(
  record: MatchRecord,
  entries: ActionEntries,
  cast: Cast,
): TimelineRow {
  const [first] = entries;
  const { event, secondYellow, score } = first;
  const events = isChange(event) ? subsFirst(entries) : [event];
  const { type } = events[0] ?? event;
  return {
    key: event.id,
    kind: secondYellow ? 'secondYellow' : (type as TimelineRow['kind']),
    period: event.period,
    minute: matchMinute(event, record.match),
    ...wordEvent(first, events, cast),
    score: isGoal(event) ? score : undefined,
    warning: warningFor(entries.find(each => each.obstacle) ?? first, cast),
    offCourtId: first.offCourt[0],
    events,
  };
}

/** The match from kick-off on, with a row at the end of each period. */
export function timelineOf(record: MatchRecord, cast: Cast): TimelineRow[] {
  const { match } = record;
  const rows = actionsOf(record).map(action => actionRow(record, action, cast));
  const during = (period: number) => rows.filter(row => row.period === period);
  let score: Tally = { for: 0, against: 0 };

  const played = replay(record).periods.flatMap(
    ({ period, goals, fromMs, toMs }): TimelineRow[] => {
      score = {
        for: score.for + goals.for,
        against: score.against + goals.against,
      };
      if (toMs === undefined) {
        return during(period);
      }
      const isFinal =
        match.status === 'finished' && period === match.currentPeriod;
      const end: TimelineRow = {
        key: `end-${period}`,
        kind: 'periodEnd',
        period,
        minute: matchMinute({ period, clockMs: toMs - fromMs }, match),
        title: isFinal ? t`Full time` : intervalName(period, match),
        detail:
          (isFinal && penaltiesLine(match)) ||
          t`${formatElapsed(toMs - fromMs)} played`,
        score,
        events: [],
      };
      return [...during(period), end];
    },
  );
  return [...played, ...during(match.currentPeriod + 1)];
}
