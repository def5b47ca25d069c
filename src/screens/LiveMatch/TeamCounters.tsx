import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import {
  Row,
  Text,
  useLayout,
  useTheme,
  type ColorRole,
} from '../../design-system';
import type { Side } from '../../domain/eventKinds';
import { currentPeriodOf } from '../../domain/periods';
import { foulLevel, type FoulLevel } from '../../engine/match/queries/advice';
import { latestPeriod, replay } from '../../engine/match/replay';
import { useMatchValue } from '../../store/matchHooks';

const LEVEL_COLORS: Record<FoulLevel, ColorRole> = {
  below: 'onSlab',
  at: 'amber',
  above: 'alarm',
};

const PIPS_PER_ROW = 5;

type Props = { matchId: string; side: Side };

/** One team's fouls and timeouts in this period. */
export function TeamCounters({ matchId, side }: Props) {
  const fouls =
    useMatchValue(
      matchId,
      record => latestPeriod(replay(record)).teamFouls[side],
    ) ?? 0;
  const level =
    useMatchValue(matchId, record => foulLevel(record, side)) ?? 'below';
  const threshold =
    useMatchValue(
      matchId,
      ({ match }) => match.settingsSnapshot.foulThreshold,
    ) ?? 0;
  const timeouts = useMatchValue(matchId, record => {
    const taken = latestPeriod(replay(record)).timeouts[side];
    const allowed = currentPeriodOf(record.match).timeouts;
    return allowed > 0 ? t`Timeouts ${taken}/${allowed}` : t`No timeouts`;
  });
  const { isLandscape, isWide } = useLayout();
  const isRoomy = isWide || !isLandscape;
  const color = LEVEL_COLORS[level];
  const ink = useTheme().colors[color];
  return (
    <View style={[styles.counters, side === 'against' && styles.theirs]}>
      <Row gap="xs">
        <Text
          variant="eyebrow"
          color={color}
          maxFontSizeMultiplier={1.1}
        >{t`Fouls`}</Text>
        <Text
          variant="figure"
          color={color}
          testID={`fouls-${side}`}
          maxFontSizeMultiplier={1.1}
        >
          {fouls}
        </Text>
        <Row wrap style={styles.pips}>
          {range(isRoomy ? threshold : 0).map(pip => (
            <View
              key={pip}
              style={[
                styles.pip,
                { borderColor: ink },
                pip < fouls && { backgroundColor: ink },
              ]}
            />
          ))}
        </Row>
      </Row>
      <Text
        variant={isRoomy ? 'eyebrow' : 'time'}
        color="onSlabSecond"
        align={side === 'against' ? 'right' : undefined}
        maxFontSizeMultiplier={1.1}
      >
        {timeouts}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { flex: 1, alignItems: 'flex-start' },
  theirs: { alignItems: 'flex-end' },
  pips: { maxWidth: PIPS_PER_ROW * 11 },
  pip: {
    width: 7,
    height: 7,
    margin: 2,
    borderWidth: 1,
    transform: [{ rotate: '45deg' }],
  },
});
