import { buildTeam, draftMatch, liveMatch } from '../../../../test/builders';
import { digestOf } from '../../history/digest';
import { kickOff } from '../../match/commands/setup';
import { mergedTeam } from '../mergedTeam';
import { matchesToMove, movedMatch } from '../moves';
import { withMatchesAsTheyAre } from '../olderRecords';
import { mergeSideOf, pairByName, withPair } from '../pairing';

const members = (side, ...shirts) =>
  shirts.map(shirt => {
    const [, number, name] = /^(\d*) ?(.*)$/.exec(shirt);
    return {
      id: `${side}:${shirt}`,
      name,
      number: Number(number) || undefined,
    };
  });

function merge(staying, going, history = []) {
  const [ours, theirs] = [staying, going].map(
    record => mergeSideOf(record, history).members,
  );
  const outcome = mergedTeam(staying, going, pairByName(ours, theirs));
  return outcome.value ?? outcome.reason;
}

describe('pairing', () => {
  test.each([
    ['case, accents and spaces', ['7 Iker Muñoz'], ['8 iker  munoz'], [0]],
    [
      'a first name alone',
      ['Iker Muñoz', 'Hugo Peña'],
      ['Hugo', 'Gael'],
      [1, undefined],
    ],
    [
      'a shortened name, if the number agrees',
      ['8 Adrián Soler', '5 Juanjo'],
      ['8 Adri S.', '6 Juan'],
      [0, undefined],
    ],
    ['another surname', ['Leo García'], ['Leo Ruiz'], [undefined]],
    ['namesakes, by number', ['4 Leo', '9 Leo'], ['9 Leo', '4 Leo'], [1, 0]],
    ['namesakes with no numbers', ['4 Leo', '9 Leo'], ['Leo'], [undefined]],
    [
      'two who would fit one',
      ['Dani'],
      ['Dani Castro', 'Dani Mora'],
      [undefined, undefined],
    ],
    [
      'the whole name first',
      ['Dani Castro', 'Dani Mora'],
      ['Dani', 'Dani Mora'],
      [0, 1],
    ],
    ['a number alone', ['7 Iker'], ['7 Hugo'], [undefined]],
  ])('%s', (_, ours, theirs, partners) => {
    const [staying, going] = [members('a', ...ours), members('b', ...theirs)];
    const pairs = pairByName(staying, going);
    expect(going.map(({ id }) => pairs[id])).toEqual(
      partners.map(index => staying[index]?.id),
    );
  });

  test('choosing a partner takes them from whoever had them', () => {
    expect(withPair({ a: 'x', b: 'y' }, 'b', 'x')).toEqual({ b: 'x' });
    expect(withPair({ a: 'x', b: 'y' }, 'b')).toEqual({ a: 'x' });
  });
});

describe('the merged team', () => {
  const staying = buildTeam({
    notes: 'Tuesdays',
    players: [
      { name: 'Iker Muñoz', number: 7, captain: true, notes: 'Fast' },
      { name: 'Hugo' },
      { name: 'Nico' },
    ],
  });
  const going = buildTeam({
    name: 'At. Norte',
    shortName: 'NOR',
    notes: 'Red kit',
    players: [
      { name: 'Iker', number: 8, birthDate: '2001-05-03', notes: 'Asthma' },
      { name: 'Hugo', number: 7 },
      { name: 'Nico', number: 3 },
      { name: 'Gael', number: 12, captain: true },
    ],
  });

  test('keeps its own details, fills its blanks, and loses no note', () => {
    const { team, players } = merge(staying, going).record;
    expect(team).toMatchObject({
      name: 'Atlético Norte',
      shortName: 'NOR',
      notes: 'Tuesdays\n\nRed kit',
    });
    expect(
      players.map(({ name, number, captain }) => [name, number, captain]),
    ).toEqual([
      ['Iker Muñoz', 7, true],
      ['Hugo', undefined, false],
      ['Nico', 3, false],
      ['Gael', 12, false],
    ]);
    expect(players[0]).toMatchObject({
      birthDate: '2001-05-03',
      notes: 'Fast\n\nAsthma',
    });
  });

  test('is the same when the merge is run again', () => {
    const first = merge(staying, going);
    expect(mergedTeam(first.record, going, first.move.ids).value).toEqual(
      first,
    );
  });

  test('passes on its merges when it is merged in turn', () => {
    const third = buildTeam({ players: [{ name: 'Gael' }] });
    const { merges } = merge(third, merge(staying, going).record).record.team;
    const { ids } = merges.find(({ teamId }) => teamId === going.team.id);
    expect(ids[going.players[3].id]).toBe(third.players[0].id);
  });

  test('is refused if a player or a note would not fit', () => {
    const sixty = name =>
      buildTeam({
        players: Array.from({ length: 60 }, (_, index) => ({
          name: name + index,
        })),
      });
    const noted = letter => buildTeam({ notes: letter.repeat(1200) });
    expect(merge(sixty('A'), sixty('B')).code).toBe('mergedSquadTooLarge');
    expect(merge(noted('a'), noted('b')).code).toBe('mergedNotesTooLong');
  });

  test('takes back a former player under the id that has their figures', () => {
    const { team, record } = liveMatch().goal(9).finish();
    const dani = team.players.find(({ number }) => number === 9);
    const without = {
      ...team,
      players: team.players.filter(each => each !== dani),
    };
    const { players } = merge(without, buildTeam(), [digestOf(record)]).record;
    expect(players).toHaveLength(12);
    expect(players.at(-1)).toMatchObject({ id: dani.id, name: dani.name });
  });
});

describe('a moved match', () => {
  const [staying, going] = [buildTeam(), buildTeam()];
  const { move } = merge(staying, going);
  const borrowed = ({ players: [{ id, name }] }, number) => ({
    name,
    number,
    guestIdentity: id,
  });
  const guestsOf = ({ players }) =>
    players.filter(({ isGuest }) => isGuest).map(each => each.guestIdentity);

  test('knows a borrowed guest by their id in the merged team', () => {
    const { record } = liveMatch({ guests: [borrowed(going, 20)] });
    expect(
      matchesToMove([digestOf(record), digestOf(liveMatch().record)], move),
    ).toEqual([record.match.id]);
    expect(guestsOf(movedMatch(record, move))).toEqual([staying.players[0].id]);
  });

  test('keeps two people apart who played in it together', () => {
    const { record } = liveMatch({
      guests: [borrowed(going, 20), borrowed(staying, 21)],
    });
    expect(guestsOf(movedMatch(record, move))).toEqual(guestsOf(record));
  });

  test('leaves the same players out of a draft', () => {
    const { record } = draftMatch({ team: going });
    record.match.leftOut = [going.players[1].id];
    expect(movedMatch(record, move).match.leftOut).toEqual([
      staying.players[1].id,
    ]);
  });
});

test('undoing a merge keeps a match that has been played since, and gives it back its team', () => {
  const [staying, going] = [buildTeam(), buildTeam()];
  const match = draftMatch({ team: going });
  const copies = { teams: [going], matches: [match.record] };
  const { record, move } = merge(staying, going);
  match.record = movedMatch(match.record, move);
  match.run(kickOff(record.players, match.rules)).goal(9).finish();

  for (const stayed of [record, staying]) {
    const { matches } = withMatchesAsTheyAre(copies, {
      teams: new Map([[stayed.team.id, stayed]]),
      matches: new Map([[match.record.match.id, match.record]]),
    });
    expect(matches).toMatchObject([
      {
        match: { teamId: going.team.id, status: 'finished', scoreFor: 1 },
        players: going.players.map(({ id }) => ({ playerId: id })),
      },
    ]);
  }
});
