import { leaveOut } from '../../src/engine/match/commands/draftSquad';
import { kickOff } from '../../src/engine/match/commands/setup';
import { buildTeam, draftMatch, LEO, SQUAD } from '../../test/builders';
import { buildJuniors } from '../../test/juniors';

export const squadOfFourteen = () =>
  buildTeam({
    players: [
      ...SQUAD,
      { name: 'Jon Arce', number: 14 },
      { name: 'Eric Vega', number: 23 },
    ],
  });

/** Opens the summary of a tournament's first match, 1 × 12, in which a guest started and 3 was missing. */
export async function openTournamentDay(app) {
  const match = draftMatch({
    team: squadOfFourteen(),
    guests: [LEO, { name: 'Samu', number: 17 }],
    starters: [1, 4, 7, 20, 9],
    rules: { periods: 1, periodMin: 12 },
    details: { competition: 'Torneo de Reyes' },
  });
  match
    .run(leaveOut([3, 23].map(match.id)))
    .run(kickOff(match.team.players, match.rules));
  match
    .at('3:10')
    .goal(20, 7)
    .at('5:00')
    .lineUp([1, 2, 5, 8, 10])
    .at('11:00')
    .event('red', 5)
    .finish();
  await app.open({
    teams: [...match.data.teams, buildJuniors()],
    matches: [match.record],
  });
  await app.tap(app.tab('Matches'), app.id('match-row'));
}
