import { demoSeason } from '../../dev/demo/season';
import { buildTeam, KICK_OFF, liveMatch } from '../../test/builders';

/** The demo season, and its team as it was retyped from memory for one more match. */
export function seasonWithRetypedTeam() {
  const data = demoSeason({ now: KICK_OFF, finished: 3, eventsPerMatch: 20 });
  const shirts = {
    1: 'Alex',
    4: 'Marcos Vidal',
    7: 'Iker',
    8: 'Soli',
    9: 'Dani',
    12: 'Gael',
  };
  const team = buildTeam({
    name: 'Atletico Norte',
    colour: '#F07F13',
    players: Object.entries(shirts).map(([number, name]) => ({
      number: Number(number),
      name,
    })),
  });
  const { record } = liveMatch({ team, opponent: data.teams[1] })
    .goal(8)
    .finish();
  return { teams: [...data.teams, team], matches: [...data.matches, record] };
}
