import sortBy from 'lodash/sortBy';
import { demoClub } from '../../dev/demo/club';
import { digestOf } from '../../src/engine/history/digest';
import { penaltiesOf } from '../../src/engine/shootout/standing';
import { KICK_OFF } from '../builders';
import { backupWith, dataOn, deviceWith, importInto } from '../storeData';

const club = demoClub(KICK_OFF);

test('the demo has a second team, a cup tie and results from memory', () => {
  const [, juniors] = club.teams.filter(({ team }) => team.kind === 'own');
  const tie = club.matches.find(({ match }) => match.shootout);
  const { match, guests, extraTime, uneven } = digestOf(tie);

  expect(match).toMatchObject({
    status: 'finished',
    scoreFor: 4,
    scoreAgainst: 4,
  });
  expect(extraTime).toEqual([1, 1]);
  expect(penaltiesOf(match).winner).toBe('for');
  expect(Object.keys(uneven)).toEqual(['flying', 'up', 'short']);
  expect(tie.events.map(({ type }) => type)).toContain('oppRed');
  expect(juniors.players.map(({ id }) => id)).toContain(
    guests[0].guestIdentity,
  );
  expect(club.matches.filter(record => record.match.untimed)).toHaveLength(2);
});

test('the demo comes back whole from a backup', async () => {
  const portable = ({ teams, matches }) => ({
    teams: sortBy(teams, 'team.id'),
    matches: sortBy(matches, 'match.id').map(each => ({
      ...each,
      journal: [],
    })),
  });
  const device = await deviceWith();
  await importInto(device, await backupWith(club), 'keepMine');
  expect(portable(await dataOn(device))).toEqual(portable(club));
});
