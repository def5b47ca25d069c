import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { space } from '../tokens/measures';
import { Crest, type CrestTeam } from './Crest';
import { Slab } from './Slab';

type NamedTeam = CrestTeam & { name: string };

type Props = {
  /** The state of the match: "Full time · Win". */
  heading: ReactNode;
  isLive?: boolean;
  team: NamedTeam;
  opponent: NamedTeam;
  score: string;
  scoreTestID?: string;
  /** Shown under the score. */
  children?: ReactNode;
};

function SideName({ side }: { side: NamedTeam }) {
  return (
    <Stack fill gap="xs" style={styles.side}>
      <Crest team={side} size={44} onSlab />
      <Text variant="label" color="onSlab" align="center" numberOfLines={2}>
        {side.name}
      </Text>
    </Stack>
  );
}

/** Both teams and the score, ours first. */
export function ScoreSlab(props: Props) {
  const { heading, isLive, team, opponent, score } = props;
  return (
    <Slab style={styles.slab}>
      <Text
        variant="eyebrow"
        color={isLive ? 'signal' : 'onSlabSecond'}
        align="center"
      >
        {heading}
      </Text>
      <Row gap="sm" align="top">
        <SideName side={team} />
        <Text
          variant="score"
          color="onSlab"
          testID={props.scoreTestID}
          style={styles.score}
        >
          {score}
        </Text>
        <SideName side={opponent} />
      </Row>
      {props.children}
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: { gap: space.sm },
  side: { alignItems: 'center' },
  score: { fontSize: 56, lineHeight: 62 },
});
