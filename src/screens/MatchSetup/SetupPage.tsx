import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row, Screen, space, Stack, useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { BoardCourt } from '../../components/LineupBoard/BoardCourt';

const COURT_SHARE = 0.29;
const LOWEST_COURT = 176;

type Props = {
  record: MatchRecord;
  header: ReactNode;
  above: ReactNode;
  courtHeading: ReactNode;
  /** A line over the footer's buttons. */
  hint?: ReactNode;
  footer: ReactNode;
  /** The bench, and whatever follows it. */
  children: ReactNode;
};

/** A page built round the court. On its side, the court stays in view beside the rest. */
export function SetupPage({
  record,
  header,
  above,
  courtHeading,
  hint,
  footer,
  children,
}: Props) {
  const { height, isLandscape } = useLayout();
  const court = (
    <Stack style={[styles.grows, styles.underHeading]}>
      {courtHeading}
      <BoardCourt
        record={record}
        style={[
          styles.grows,
          { minHeight: Math.max(height * COURT_SHARE, LOWEST_COURT) },
        ]}
      />
    </Stack>
  );
  const buttons = (
    <>
      {hint}
      {footer}
    </>
  );
  return isLandscape ? (
    <Screen header={header} scrolls={false}>
      <Row fill align="stretch">
        <Stack fill style={styles.courtPane}>
          {court}
        </Stack>
        <Stack fill>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.sidePane}
          >
            {above}
            {children}
          </ScrollView>
          <Stack gap="xs" style={styles.buttons}>
            {buttons}
          </Stack>
        </Stack>
      </Row>
    </Screen>
  ) : (
    <Screen header={header} footer={buttons}>
      {above}
      {court}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  underHeading: { marginTop: -space.md },
  courtPane: { paddingLeft: space.lg, paddingVertical: space.md },
  sidePane: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  buttons: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
