import { startedExtraTime } from '../../../../domain/periods';
import { checkFile } from '../../../files/checkFile';
import { differencesIn } from '../../../files/differences';
import { backupOf } from '../../../files/fileContents';
import { withClockPaused } from '../../commands/clock';
import { courseOf } from '../../commands/journal';
import { readClock } from '../../queries/reading';
import { replay } from '../../replay';

function imported(file) {
  const reading = checkFile(JSON.parse(JSON.stringify(file)));
  let step = reading.next();
  while (!step.done) {
    step = reading.next();
  }
  return step.value;
}

export const roundTrips = {
  restart({ match }) {
    const { record, played, clockMs } = match;
    match.restart();
    expect([match.record, match.played, match.clockMs]).toEqual([
      record,
      played,
      clockMs,
    ]);
  },

  exportAndImport({ match, reach }) {
    const { record, played, clockMs, data, now } = match;
    const held = {
      teams: new Map(data.teams.entries()),
      matches: new Map(data.matches.entries()),
    };
    const [copy] = imported(backupOf(held, undefined, now)).matches;
    expect([
      copy.players,
      copy.events,
      replay(copy),
      readClock(copy, now),
    ]).toEqual([record.players, record.events, played, clockMs]);
    expect(courseOf(copy.match)).toEqual(courseOf(record.match));
    expect(
      differencesIn({ ours: withClockPaused(record, now), theirs: copy }),
    ).toEqual([]);
    if (startedExtraTime(copy.match)) {
      reach('extra time through a backup');
    }
  },
};
