import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { MatchClock } from '../../components/MatchClock';
import { PromptClock } from '../../components/prompts/ClockToggle';
import { Key, Row, Sheet, Slab, Text } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { SECOND } from '../../domain/time';
import { adjustClock } from '../../engine/match/commands/clock';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { signed } from '../../presenters/figures';
import { runOnMatch } from '../../store/matches';
import { useSettings } from '../../store/settings';

const STEPS = [-10, -1, 1, 10];

type Props = { record: MatchRecord; onClose: () => void };

export function AdjustClockSheet({ record, onClose }: Props) {
  const matchId = record.match.id;
  // Plus and minus act on the figure shown, which the coach is matching to the hall's clock.
  const countsDown = useSettings(
    ({ clockDirection }) => clockDirection === 'down',
  );
  const adjust = (seconds: number) =>
    acceptedOrTold(
      runOnMatch(
        matchId,
        adjustClock((countsDown ? -seconds : seconds) * SECOND),
      ),
    );
  return (
    <Sheet
      title={t`Adjust clock`}
      action={<PromptClock record={record} />}
      onClose={onClose}
    >
      <Slab>
        <Text variant="score" color="signal" align="center">
          <MatchClock matchId={matchId} />
        </Text>
        <Text variant="eyebrow" color="onSlabSecond" align="center">
          {countsDown ? t`Time left` : t`Time played`}
        </Text>
      </Slab>
      <Row gap="sm">
        {STEPS.map(seconds => (
          <Key
            key={seconds}
            label={t`${signed(seconds)} s`}
            text={`${signed(seconds)}″`}
            large
            repeatable
            onPress={() => adjust(seconds)}
            style={styles.step}
          />
        ))}
      </Row>
      <Text
        variant="caption"
        color="textSecond"
      >{t`The players’ minutes follow the clock. Going back past an event takes the event back too.`}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, minHeight: 60 } });
