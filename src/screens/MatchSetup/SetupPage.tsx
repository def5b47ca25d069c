import { useEffect, type ReactNode } from 'react';
import { useBoard } from '../../components/LineupBoard/boardContext';
import { BoardCourt } from '../../components/LineupBoard/BoardCourt';
import type { SetupNotes } from '../../components/LineupBoard/setupNotes';
import {
  FormPane,
  makeStyles,
  Row,
  Screen,
  space,
  Stack,
  useIsOverlayOpen,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';

type Props = {
  record: MatchRecord;
  notes: SetupNotes;
  header: ReactNode;
  above: ReactNode;
  courtHeading: ReactNode;
  /** A line over the footer's buttons. */
  hint?: ReactNode;
  footer: ReactNode;
  /** The bench, and whatever follows it. */
  children: ReactNode;
};

/** A page whose court takes the room that the rest leaves. On its side, they stand side by side. */
export function SetupPage({
  record,
  notes,
  header,
  above,
  courtHeading,
  hint,
  footer,
  children,
}: Props) {
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const { state } = useBoard();
  const isCovered = useIsOverlayOpen();
  // The tap that led to a form must not become the first of an exchange afterwards.
  useEffect(() => {
    state.setState({ selected: undefined });
  }, [state, isCovered]);

  const court = (
    <Stack style={[styles.grows, styles.underHeading]}>
      {courtHeading}
      <BoardCourt record={record} notes={notes} style={styles.grows} />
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
          <FormPane
            contentStyle={styles.sidePane}
            footer={
              <Stack gap="xs" style={styles.buttons}>
                {buttons}
              </Stack>
            }
          >
            {above}
            {children}
          </FormPane>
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

const useStyles = makeStyles(colors => ({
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
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
