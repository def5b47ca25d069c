import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Key, Row, Section, Sheet, useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { replay } from '../../engine/match/replay';
import { PromptClock } from './ClockToggle';
import { courtOrder, PickTiles } from './PickTiles';

export type PlayerQuestion = {
  title: string;
  note?: string;
  keeperFirst?: boolean;
  /** The scorer, who stays in place during the assist and cannot be picked. */
  takenId?: string;
  /** Answers that are not a player. */
  others: { label: string; onPress: () => void }[];
  onPick: (personId: string) => void;
};

type Props = {
  record: MatchRecord;
  question: PlayerQuestion;
  onClose: () => void;
};

/** Asks for a player: those on court first and large, and the bench below. */
export function PlayerPrompt({ record, question, onClose }: Props) {
  const { title, note, keeperFirst, takenId, others, onPick } = question;
  const { isWide, isLow } = useLayout();
  const played = replay(record);
  const columns =
    isWide || isLow ? { court: 5, bench: 10 } : { court: 3, bench: 5 };
  const tiles = { record, takenId, onPick };
  return (
    <Sheet
      title={title}
      note={note}
      action={<PromptClock record={record} />}
      onClose={onClose}
    >
      <PickTiles
        {...tiles}
        personIds={courtOrder(played.lineup, keeperFirst)}
        columns={columns.court}
        large
      />
      {others.length > 0 && (
        <Row gap="sm">
          {others.map((other, position) => (
            <Key key={position} {...other} tone="quiet" style={styles.other} />
          ))}
        </Row>
      )}
      {played.bench.length > 0 && (
        <Section title={t`Bench`}>
          <PickTiles
            {...tiles}
            personIds={played.bench}
            columns={columns.bench}
          />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ other: { flex: 1, minHeight: 48 } });
