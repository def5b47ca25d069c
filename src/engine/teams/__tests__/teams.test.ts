import * as v from 'valibot';
import {
  buildOpponent,
  buildTeam,
  KICK_OFF,
  newId,
} from '../../../../test/builders';
import { asMessage } from '../../../domain/fieldProblems';
import { colourChoices, identityOf } from '../../../presenters/teamIdentity';
import { codesOf } from '../codes';
import { leastUsedColour } from '../colours';
import { editTeam, setArchived, teamFormSchema } from '../editing';
import { opponentNamed } from '../opponents';

describe('editing', () => {
  const typed = {
    name: ' Norte ',
    shortName: '',
    colour: '#2456D6',
    notes: '',
  };

  test('blank fields and staff rows are dropped, and the squad is left alone', () => {
    const before = buildTeam({ shortName: 'ATN', notes: 'Old' });
    const staff = [
      { id: 'a', name: 'Carmen', role: '' },
      { id: 'b', name: ' ', role: '' },
    ];
    const details = v.parse(teamFormSchema, { ...typed, staff });
    expect(editTeam(details)(before).value).toEqual({
      team: {
        ...before.team,
        name: 'Norte',
        colour: '#2456D6',
        shortName: undefined,
        notes: undefined,
      },
      staff: [{ ...staff[0], teamId: before.team.id }],
      players: before.players,
    });
  });

  test('a role needs a name', () => {
    const staff = [{ id: 'a', name: '', role: 'Delegate' }];
    const { issues } = v.safeParse(teamFormSchema, { ...typed, staff });
    expect(v.flatten(issues).nested).toEqual({
      'staff.0.name': [asMessage({ code: 'noName' })],
    });
  });
});

describe('identity', () => {
  test.each([
    ['Atlético Norte', 'ATN'],
    ['ribera', 'RIB'],
    ['Saint-Étienne (B)', 'SAB'],
    ['Спартак Москва', 'СПМ'],
    ['서울 유나이티드', '서울유'],
    ['Dog & Duck', 'DOD'],
    ['The King’s Head', 'KIH'],
    ['C.D. Ribera', 'CDR'],
    ['Lions U10', 'L10'],
    ['🇧🇷 Brasil', 'BRA'],
    ['🏴󠁧󠁢󠁳󠁣󠁴󠁿🇧🇷🇵🇹🇪🇸', '🏴󠁧󠁢󠁳󠁣󠁴󠁿🇧🇷🇵🇹'],
    ['...', '...'],
  ])('%s is %s, on its crest and on the scoreboard', (name, code) => {
    expect(identityOf({ name })).toMatchObject({ initials: code, code });
  });

  test('a crest follows the short name', () => {
    const crest = shortName =>
      identityOf({ name: 'Ribera', shortName }).initials;
    expect(['cdr', 'Atleti'].map(crest)).toEqual(['CDR', 'ATL']);
  });

  test('no two teams get one code, and a newcomer takes nobody’s', () => {
    const teams = [
      'Lions Blue',
      'Lions Black',
      'Lions Blanco',
      'Lions',
      'Lionesses',
    ].map(name => buildTeam({ name }).team);
    expect([...codesOf(teams).values()]).toEqual([
      'LIB',
      'LBL',
      'LBA',
      'LIO',
      'LIN',
    ]);
    const chosen = buildTeam({ name: 'Libertad', shortName: 'lib' }).team;
    expect([...codesOf([teams[0], chosen]).values()]).toEqual(['LBL', 'lib']);
  });

  test('no code that is made up spells a rude word', () => {
    const teams = [
      'Anoia',
      'Puerta Toledo',
      'Antas',
      'Anta Toro Oro',
      'Assis',
    ].map(name => buildTeam({ name }).team);
    expect([...codesOf(teams).values()]).toEqual([
      'ANI',
      'PTO',
      'ANT',
      'AOR',
      'ASI',
    ]);
  });

  test('a short name and colour of its own come first', () => {
    expect(
      identityOf({ name: 'Ribera', shortName: 'CDR', colour: '#123' }),
    ).toMatchObject({ code: 'CDR', colour: '#123' });
  });

  test('a team with no colour gets the same one however its name is written', () => {
    expect(identityOf({ name: 'UNION  SUR' }).colour).toBe(
      identityOf({ name: 'Unión Sur' }).colour,
    );
  });

  test('a team that is missing still has a name', () => {
    expect(identityOf(undefined).name).toBe('Unknown team');
  });

  test('a new team starts with a colour that no other has', () => {
    const teams = [];
    while (teams.length < 12) {
      teams.push(buildTeam({ colour: leastUsedColour(teams) }));
    }
    expect(new Set(teams.map(({ team }) => team.colour)).size).toBe(12);
  });

  test('an imported colour stays among the choices', () => {
    expect(colourChoices('#c7362b')).toHaveLength(12);
    expect(colourChoices('#abc').at(-1).hex).toBe('#ABC');
  });
});

describe('a typed opponent', () => {
  const named = (name, teams, currentId) =>
    opponentNamed(name, teams, { now: KICK_OFF, newId }, currentId);

  test.each(['union sur', ' UNIÓN   SUR ', 'Unio\u0301n Sur'])(
    '"%s" is the one already known',
    name => {
      const known = buildOpponent('Unión Sur');
      expect(named(name, [buildOpponent('Ribera'), known])).toBe(known);
    },
  );

  test('is new when only an own team has that name', () => {
    const own = buildTeam();
    const { team } = named('Atlético  Norte', [own]);
    expect(team).toMatchObject({ kind: 'opponent', name: 'Atlético Norte' });
    expect(team.id).not.toBe(own.team.id);
  });

  test('among namesakes is the match’s own, and then one that is not archived', () => {
    const archived = setArchived(true)(buildOpponent()).value;
    const teams = [archived, buildOpponent()];
    expect(named('Unión Sur', teams)).toBe(teams[1]);
    expect(named('Unión Sur', teams, archived.team.id)).toBe(archived);
  });
});
