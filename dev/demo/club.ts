import type { MatchRecord } from '../../src/domain/match';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { TeamRecord } from '../../src/domain/team';
import { seasonOf, toDateTime } from '../../src/engine/dates';
import { guestOffers } from '../../src/engine/guests/offers';
import { addGuest } from '../../src/engine/guests/roster';
import {
  createDraft,
  editDetails,
} from '../../src/engine/match/commands/setup';
import type { Context } from '../../src/engine/outcome';
import { matchFrom, scoresheetOf } from '../../src/engine/results/asMatch';
import { stepCredit, stepScore } from '../../src/engine/results/scoresheet';
import { BORROWED, playCupTie } from './cupTie';
import { accepted, afterSteps, wearerOf } from './script';
import { contextFor, demoSeason, eveningIn } from './season';
import { demoJuniors } from './squads';

function fromMemory(
  draft: MatchRecord,
  { scorers, against }: { scorers: number[]; against: number },
  context: Context,
) {
  const steps = [
    ...scorers.map(shirt => stepCredit(wearerOf(draft, shirt)!, 'goals', 1)),
    stepScore('against', against),
  ];
  return accepted(
    matchFrom(afterSteps(scoresheetOf(draft), steps, context), context),
  );
}

/** What `npm run demo` shows: the season, and a second team, a cup tie and results from memory. */
export function demoClub(now: number) {
  const season = demoSeason({ now, liveEvents: 110 });
  const context = contextFor(season.matches.length + 1, now);
  const seniors = season.teams[0]!;
  const juniors = demoJuniors(context);
  const teams = [...season.teams, juniors];

  function fixture(
    ours: TeamRecord,
    opponent: string,
    competition: string,
    inDays: number,
  ) {
    const date = eveningIn(inDays, now);
    const details = editDetails({
      opponentId: teams.find(({ team }) => team.name === opponent)!.team.id,
      competition,
      season: seasonOf(date),
      dateTime: toDateTime(date),
      venue: 'Pabellón Norte',
    });
    return accepted(
      details(createDraft(ours, DEFAULT_SETTINGS, context), context),
    );
  }

  const tie = fixture(seniors, 'Los Olivos', 'Cup', -2);
  const borrow = guestOffers(tie.match, [], teams)
    .lenders.flatMap(({ guests }) => guests)
    .filter(({ number }) => number === BORROWED)
    .map(addGuest);
  return {
    teams,
    matches: [
      ...season.matches,
      playCupTie(seniors, afterSteps(tie, borrow, context), context),
      fromMemory(
        fixture(seniors, 'Racing Oeste', 'Friendly', -9),
        { scorers: [9, 9, 7, 11, 4], against: 3 },
        context,
      ),
      fromMemory(
        fixture(juniors, 'Puerto FS', 'Youth league', -6),
        { scorers: [17, 9, 17], against: 1 },
        context,
      ),
      fixture(juniors, 'CD Ribera', 'Youth league', 3),
    ],
  };
}
