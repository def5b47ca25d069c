import { liveMatch, ms } from '../../../test/builders';
import { memoryRepository } from '../../../test/memoryRepository';
import { deviceWith } from '../../../test/storeData';
import { startClock } from '../../engine/match/commands/clock';
import { recordEvent } from '../../engine/match/commands/recording';
import { readClock } from '../../engine/match/queries/reading';
import { matchRecord, runOnMatch, tick } from '../matches';
import { loadStores } from '../startup';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a tick', tick],
  ['an entry', id => runOnMatch(id, recordEvent({ type: 'oppGoal' }))],
])(
  'when the device’s time has moved back, %s finds the clock where it should be',
  async (_, notice) => {
    const match = liveMatch().run(startClock);
    const { id } = match.record.match;
    const device = jest.spyOn(Date, 'now').mockReturnValue(match.now);
    const steady = jest.spyOn(performance, 'now').mockReturnValue(0);
    await loadStores(memoryRepository(await deviceWith(match.data)));
    device.mockReturnValue(match.now + ms('5:00'));
    tick(id);

    steady.mockReturnValue(20_000);
    device.mockReturnValue(match.now - ms('60:00'));
    notice(id);
    expect(readClock(matchRecord(id), Date.now() + 3000)).toBe(ms('5:23'));
  },
);
