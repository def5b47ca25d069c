import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import App from '../../App';
import { createRepository } from '../../src/storage/repository';
import { mount } from '../../web/mount';
import '../../web/page.css';
import { demoClub } from './club';

const repository = createRepository(createAsyncStorage('rombo-demo'));

async function fillIfEmpty() {
  if ((await repository.list('team')).length > 0) {
    return;
  }
  const { teams, matches } = demoClub(Date.now());
  await Promise.all([
    ...teams.map(record => repository.save(`team:${record.team.id}`, record)),
    ...matches.map(record =>
      repository.save(`match:${record.match.id}`, record),
    ),
  ]);
}

fillIfEmpty().then(() => mount(() => <App repository={repository} />));
