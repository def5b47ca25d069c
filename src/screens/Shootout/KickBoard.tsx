import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import { useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KickMark } from '../../components/penalties/KickMark';
import {
  makeStyles,
  radius,
  Row,
  ScoreSlab,
  size,
  Text,
  Touchable,
  useLayout,
  useSize,
} from '../../design-system';
import { SIDES } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { storedScore } from '../../engine/match/queries/result';
import type { Standing } from '../../engine/shootout/standing';
import { spokenList } from '../../i18n/phrases';
import { formatScore } from '../../presenters/figures';
import { kickOutcome, turnName } from '../../presenters/penalties';
import { nameInText } from '../../presenters/people';
import { usePeople } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';

const TABLET_CELL = 64;
const MARK_INSET = 6;

type Props = {
  record: MatchRecord;
  standing: Standing;
  kicksEach: number;
  onCorrect: (index: number) => void;
};

/** The shoot-out's score over a row of kicks for each side. Tapping a kick corrects it. */
export function KickBoard({ record, standing, kicksEach, onCorrect }: Props) {
  const { match } = record;
  const { taken, next } = standing;
  const styles = useStyles();
  const people = usePeople(record);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const teams = {
    for: useTeamIdentity(match.teamId),
    against: useTeamIdentity(match.opponentId),
  };
  const side = useLayout().isTablet ? TABLET_CELL : size.touch;
  const cell = [styles.cell, { width: side, height: side }];
  const { size: room, measured } = useSize({ width: 0, height: 0 });
  const wholeKicks = room.width > 0 && {
    maxWidth: room.width - (room.width % side) - side,
  };
  const mark = side - MARK_INSET;
  const rounds = Math.max(kicksEach, (next ?? taken.at(-1))?.round ?? 0);
  const goals = formatScore(storedScore(match));

  const rows = SIDES.map(team => (
    <Row key={team}>
      {range(1, rounds + 1).map(round => {
        const kick = taken.find(
          each => each.side === team && each.round === round,
        );
        const isNext = next?.side === team && next.round === round;
        return kick ? (
          <Touchable
            key={round}
            testID="kick"
            label={spokenList(
              turnName(kick),
              kick.playerId && nameInText(people.get(kick.playerId)),
              kickOutcome(kick.scored),
            )}
            accessibilityHint={t`Corrects the kick`}
            onPress={() => onCorrect(kick.index)}
            style={cell}
          >
            <KickMark scored={kick.scored} size={mark} />
          </Touchable>
        ) : (
          <View key={round} style={cell}>
            <View
              style={[
                styles.toCome,
                isNext && styles.next,
                { width: mark, height: mark },
              ]}
            />
          </View>
        );
      })}
    </Row>
  ));

  return (
    <ScoreSlab
      heading={
        match.extraTime
          ? t`Penalties · ${goals} after extra time`
          : t`Penalties · ${goals} at full time`
      }
      team={teams.for}
      opponent={teams.against}
      score={formatScore(standing.score, 'wide')}
      scoreTestID="penalties"
    >
      {!match.shootout?.totals && (
        <Row {...measured} style={styles.kicks}>
          <View>
            {SIDES.map(team => (
              <View key={team} style={cell}>
                <Text
                  variant="button"
                  color="onSlabSecond"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                >
                  {teams[team].code}
                </Text>
              </View>
            ))}
          </View>
          <ScrollView
            ref={scroller}
            horizontal
            tabIndex={0}
            onContentSizeChange={() => scroller.current?.scrollToEnd()}
            style={[styles.scroller, wholeKicks]}
          >
            <View>{rows}</View>
          </ScrollView>
        </Row>
      )}
    </ScoreSlab>
  );
}

const useStyles = makeStyles(colors => ({
  kicks: { justifyContent: 'center', marginVertical: -MARK_INSET / 2 },
  scroller: { flexGrow: 0 },
  cell: { alignItems: 'center', justifyContent: 'center' },
  toCome: {
    borderWidth: size.frame,
    borderColor: colors.draw,
    borderRadius: radius.control,
  },
  next: { borderWidth: 3, borderColor: colors.signal },
}));
