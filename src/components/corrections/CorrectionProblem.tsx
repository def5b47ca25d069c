import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError, LinkButton, Row, space } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { periodOf } from '../../domain/periods';
import { endOfPeriod } from '../../engine/match/queries/stints';
import type { Refusal } from '../../engine/outcome';
import { refusalText } from '../../presenters/refusals';
import { PeriodLengthEditor } from './PeriodLengthEditor';

/** The finished period that a refused time would fit into, had it been ended later. */
function periodCutShort(record: MatchRecord, { reason }: Refusal) {
  return reason.code === 'timeNotPlayed' &&
    endOfPeriod(record, reason.period) &&
    reason.clockMs <= periodOf(record.match, reason.period).lengthMs
    ? reason.period
    : undefined;
}

type Props = {
  record: MatchRecord;
  /** A field's problem, which comes before any refusal. */
  message?: string;
  refusal?: Refusal;
};

/** What stands in a correction's way. It goes above the buttons, where it is always in view. */
export function CorrectionProblem({ record, message, refusal }: Props) {
  const [lengthened, setLengthened] = useState<number>();
  const period = refusal && periodCutShort(record, refusal);
  const problem = message ?? (refusal && refusalText(refusal));
  return (
    <>
      {problem !== undefined && (
        <Row wrap style={styles.line}>
          <View style={styles.message}>
            <FieldError message={problem} />
          </View>
          {period !== undefined && (
            <LinkButton
              label={t`Lengthen the period`}
              icon="clock"
              onPress={() => setLengthened(period)}
            />
          )}
        </Row>
      )}
      {lengthened !== undefined && (
        <PeriodLengthEditor
          record={record}
          period={lengthened}
          startsFull
          onClose={() => setLengthened(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: space.md },
  message: { maxWidth: '100%' },
});
