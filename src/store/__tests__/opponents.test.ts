import { buildTeam, draftMatch, liveMatch } from '../../../test/builders';
import { memoryRepository } from '../../../test/memoryRepository';
import { dataOn, deviceWith } from '../../../test/storeData';
import { editDetails } from '../../engine/match/commands/setup';
import { teamsOfKind } from '../../engine/teams/listing';
import { loadHistory } from '../history';
import { runOnMatch } from '../matches';
import {
  forgetTypedOpponents,
  keepOpponent,
  saveWithOpponent,
  typedOpponent,
} from '../opponents';
import { areChangesSaved } from '../persistence';
import { loadStores } from '../startup';
import { planTeamDeletion } from '../teamDeletion';
import { useTeams } from '../teams';

const namesIn = teams =>
  teamsOfKind([...teams], 'opponent').map(({ team }) => team.name);

async function open({ data }) {
  const device = await deviceWith(data);
  await loadStores(memoryRepository(device));
  await loadHistory();
  return async (...names) => {
    await areChangesSaved();
    expect(namesIn(useTeams.getState().teams.values())).toEqual(names);
    expect(namesIn((await dataOn(device)).teams)).toEqual(names);
  };
}

const mistyped = {
  opponent: buildTeam({
    kind: 'opponent',
    name: 'Unión Sur',
    colour: undefined,
    players: [],
  }),
  details: { createdOpponent: true },
};

test('a name or spelling typed for a match that is abandoned is not kept', async () => {
  const draft = draftMatch();
  const expectOpponents = await open(draft);
  typedOpponent('Ribera', draft.record.match);
  typedOpponent('UNION SUR', draft.record.match);
  forgetTypedOpponents();
  await expectOpponents('Unión Sur');
});

test('a match is saved with the last name typed for it, and no other', async () => {
  const draft = draftMatch(mistyped);
  const expectOpponents = await open(draft);
  for (const name of ['Ribrea', 'Ribera']) {
    draft.run(editDetails(typedOpponent(name, draft.record.match)));
  }
  await saveWithOpponent(draft.record);
  await expectOpponents('Ribera');
});

test('an opponent corrected during play is in use from then on, and the typo goes', async () => {
  const live = liveMatch(mistyped);
  const expectOpponents = await open(live);
  const { match } = live.record;
  const details = typedOpponent('Ribera', match);
  await keepOpponent(
    runOnMatch(match.id, editDetails(details)).value.match,
    match,
  );
  await expectOpponents('Ribera');
  const { team } = useTeams.getState().teams.get(details.opponentId);
  expect((await planTeamDeletion(team)).reason.code).toBe('opponentInUse');
});
