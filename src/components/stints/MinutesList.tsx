import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FormModal,
  GuestTag,
  ListCard,
  Row,
  size,
  space,
  Text,
  Touchable,
  useSize,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { withClockPaused } from '../../engine/match/commands/clock';
import { playerLines } from '../../engine/match/queries/playerLines';
import { timePlayedMs } from '../../engine/match/queries/reading';
import { rotationChart } from '../../presenters/charts/rotationChart';
import { formatElapsed } from '../../presenters/figures';
import { spokenPerson } from '../../presenters/people';
import { usePeople } from '../../store/matchHooks';
import { openCorrection } from '../corrections/openCorrection';
import { ChartDrawing } from '../MatchReport/ChartDrawing';
import { PromptClock } from '../prompts/ClockToggle';

/** Everyone's minutes and stints so far, for the middle of a match. A row leads to that player's stints. */
export function MinutesList({
  record,
  onClose,
}: {
  record: MatchRecord;
  onClose: () => void;
}) {
  // The chart stands still while the clock runs, so that a tick redraws nothing.
  const still = useMemo(() => withClockPaused(record, Date.now()), [record]);
  const lines = playerLines(still, usePeople(record));
  const { size: track, measured } = useSize({ width: 0, height: 0 });
  const chart =
    track.width > 0 &&
    timePlayedMs(still) > 0 &&
    rotationChart(still, track.width);
  return (
    <FormModal
      title={t`Minutes`}
      note={t`Tap a player to correct`}
      action={<PromptClock record={record} />}
      onClose={onClose}
    >
      <ListCard>
        <Row style={[styles.row, styles.scale]}>
          <View style={styles.name} />
          <View {...measured} style={styles.track}>
            {chart && <ChartDrawing {...chart.scale} />}
          </View>
          <View style={styles.minutes} />
        </Row>
        {lines.map(line => {
          const { person } = line;
          const minutes = formatElapsed(line.playedMs);
          return (
            <Touchable
              key={person.id}
              testID={`line-${person.number ?? person.id}`}
              label={spokenPerson(person, undefined, minutes)}
              onPress={() =>
                openCorrection(record.match.id, {
                  of: 'player',
                  personId: person.id,
                })
              }
              style={styles.row}
            >
              <Row gap="xs" style={styles.name}>
                <Text
                  variant="figureSmall"
                  color="textSecond"
                  style={styles.number}
                >
                  {person.number ?? '–'}
                </Text>
                <Row fill wrap style={styles.words}>
                  <Text variant="name" numberOfLines={1}>
                    {person.shortName}
                  </Text>
                  {person.isGuest && <GuestTag />}
                </Row>
              </Row>
              <View style={styles.track}>
                {chart && <ChartDrawing {...chart.trackOf(line)} />}
              </View>
              <Text
                testID="minutes"
                variant="figureSmall"
                align="right"
                maxFontSizeMultiplier={1.1}
                style={styles.minutes}
              >
                {minutes}
              </Text>
            </Touchable>
          );
        })}
      </ListCard>
    </FormModal>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm + 2,
  },
  scale: { minHeight: 28 },
  name: { width: '36%' },
  number: { minWidth: 20 },
  words: { columnGap: space.xs },
  track: { flex: 1, minWidth: 0 },
  minutes: { width: 50 },
});
