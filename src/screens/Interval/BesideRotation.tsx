import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RotationChart } from '../../components/MatchReport/RotationChart';
import { Row, Stack } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { usePeople } from '../../store/matchHooks';

type Props = { record: MatchRecord; children: ReactNode };

/** The board, beside the minutes that the next line-up is chosen by. A long chart scrolls, and leaves the board in view. */
export function BesideRotation({ record, children }: Props) {
  const people = usePeople(record);
  return (
    <Row gap="lg" align="stretch" style={styles.grows}>
      <Stack fill gap="md">
        {children}
      </Stack>
      <Stack fill>
        <ScrollView
          tabIndex={0}
          nestedScrollEnabled
          style={StyleSheet.absoluteFill}
        >
          <RotationChart record={record} people={people} />
        </ScrollView>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
