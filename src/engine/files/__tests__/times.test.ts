import { liveMatch } from '../../../../test/builders';
import { backupWith } from '../../../../test/storeData';
import { timeoutLeftMs } from '../../match/queries/advice';
import { checkFile } from '../checkFile';

/** What is left of a timeout that a file dates so, 15 seconds after 18:35 UTC. */
async function leftOfTimeoutAt(createdAt) {
  const match = liveMatch().at('5:00').event('timeout').wait(15_000);
  const backup = await backupWith(match.data);
  Object.assign(backup.events.at(-1), { createdAt });
  const reading = checkFile(backup);
  let step = reading.next();
  while (!step.done) {
    step = reading.next();
  }
  return timeoutLeftMs(step.value.matches[0], match.now);
}

test.each([
  '2027-01-09T18:35:00.000Z',
  '2027-01-09T19:35:00+01:00',
  '2027-01-09T19:35:00+0100',
  '2027-01-09T19:35:00+01',
  '2027-01-09T15:35:00-03',
])('an imported timeout at %s counts down from that instant', async time => {
  expect(await leftOfTimeoutAt(time)).toBe(45_000);
});

test('an imported timeout on a day that does not exist is over', async () => {
  expect(await leftOfTimeoutAt('2027-02-31T18:35:00Z')).toBeUndefined();
});
