import { EVENT_LABELS, SLOT_LABELS } from '../../domain/labels';
import type { EventType, MatchEvent, MatchRecord } from '../../domain/match';
import { ordinal } from '../text';
import { isChange, isGoal, sideOf } from './events';
import { nameInText, type People, type Person } from './people';
import { replay, type Entry, type Tally } from './replay';
import { intervalName, matchMinute } from './time';

/** One action, or the end of a period, in words. The log, summary and PDF all show these. */
export type TimelineRow = {
  key: string;
  kind: Exclude<EventType, 'periodStart'> | 'secondYellow';
  minute: number;
  title: string;
  /** Set when the title is this one person's name. */
  person?: Person;
  detail: string;
  /** The score after a goal, or at the end of a period. */
  score?: Tally;
  /** Something that the coach may want to correct. */
  warning?: string;
  /** The events behind the row, less an automatic red. None for a period's end. */
  events: MatchEvent[];
};

export type Cast = { people: People; teamName: string; opponentName: string };

type Wording = Pick<TimelineRow, 'title' | 'person' | 'detail'>;

const joined = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const formatScore = (score: Tally) => `${score.for}–${score.against}`;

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
      detail: slot ? `Moved to ${SLOT_LABELS[slot].toLowerCase()}` : 'Swap',
    };
  }
  if (!on) {
    return { title: `${off} off`, detail: 'No replacement' };
  }
  if (!off) {
    return { title: `${on} on`, detail: 'Substitution · empty slot' };
  }
  return subs.length === 1
    ? { title: `${on} for ${off}`, detail: 'Substitution' }
    : { title: `${on} on`, detail: `${off} off` };
}

function wordEvent({ event, teamFouls, secondYellow }: Entry, cast: Cast) {
  const person = cast.people.get(event.playerId ?? '');
  const assistant = cast.people.get(event.secondPlayerId ?? '');
  const team = sideOf(event) === 'for' ? cast.teamName : cast.opponentName;
  const by = (detail: string, nobody = team): Wording => ({
    title: person?.shortName ?? nobody,
    person,
    detail,
  });
  switch (event.type) {
    case 'goal':
      return by(
        joined(
          event.ownGoal ? `By ${cast.opponentName}` : 'Goal',
          assistant && `assist ${nameInText(assistant)}`,
        ),
        event.ownGoal ? 'Own goal' : 'Unknown scorer',
      );
    case 'oppGoal':
      return by('Goal');
    case 'foul':
    case 'oppFoul':
      return by(`${ordinal(teamFouls ?? 0)} team foul`);
    case 'timeout':
    case 'oppTimeout':
      return by('Timeout');
    default:
      return by(
        joined(
          secondYellow ? 'Second yellow, sent off' : EVENT_LABELS[event.type],
          teamFouls !== undefined && '+1 team foul',
        ),
      );
  }
}

function warningFor({ obstacle, offCourt }: Entry, { people }: Cast) {
  if (obstacle) {
    return 'Not counted: it could not have happened';
  }
  const absent = offCourt.map(id => nameInText(people.get(id))).join(', ');
  return absent ? `Not on court: ${absent}` : undefined;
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
  entries: [Entry, ...Entry[]],
  cast: Cast,
): TimelineRow {
  const [first] = entries;
  const { event, secondYellow, score } = first;
  const events = isChange(event) ? subsFirst(entries) : [event];
  const { type } = events[0] ?? event;
  return {
    key: event.id,
    kind: secondYellow ? 'secondYellow' : (type as TimelineRow['kind']),
    minute: matchMinute(event, record.match.settingsSnapshot),
    ...(isChange(event) ? wordChanges(events, cast) : wordEvent(first, cast)),
    score: isGoal(event) ? score : undefined,
    warning: warningFor(entries.find(each => each.obstacle) ?? first, cast),
    events,
  };
}

const continues = ({ event, secondYellow }: Entry, previous: MatchEvent) =>
  isChange(event)
    ? isChange(previous) &&
      event.groupId !== undefined &&
      event.groupId === previous.groupId
    : secondYellow && event.type === 'red' && previous.type === 'yellow';

/** The replay's entries, with those of one action together. */
export function actionsOf(record: MatchRecord) {
  const actions: [Entry, ...Entry[]][] = [];
  for (const entry of replay(record).entries) {
    const open = actions.at(-1);
    if (open && continues(entry, open[0].event)) {
      open.push(entry);
    } else {
      actions.push([entry]);
    }
  }
  return actions;
}

/** The match from kick-off on, with a row at the end of each period. */
export function timelineOf(record: MatchRecord, cast: Cast): TimelineRow[] {
  const { match } = record;
  const rules = match.settingsSnapshot;
  const rows = actionsOf(record).map(action => actionRow(record, action, cast));
  const during = (period: number) =>
    rows.filter(({ events }) => events[0]?.period === period);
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
        minute: matchMinute({ period, clockMs: toMs - fromMs }, rules),
        title: isFinal ? 'Full time' : intervalName(period, rules),
        detail: '',
        score,
        events: [],
      };
      return [...during(period), end];
    },
  );
  return [...played, ...during(match.currentPeriod + 1)];
}
