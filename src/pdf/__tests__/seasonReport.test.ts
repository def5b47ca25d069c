import { liveMatch } from '../../../test/builders';
import { enteredResult } from '../../../test/results';
import { seasonOf } from '../../../test/season';
import { PAPER } from '../../platform/pdf';
import { seasonReport } from '../seasonReport';

test('the report says what it leaves out, and claims no fouls that nobody counted', () => {
  const { record, team, opponent } = enteredResult();
  const live = liveMatch({ team, opponent }).record;
  const { html } = seasonReport(
    seasonOf([record, live], [team, opponent]),
    PAPER,
  );
  expect(html).toContain('1 match not yet ended is left out');
  expect(html).not.toContain('0 fouls');
});
