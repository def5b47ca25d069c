import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenMatch } from '../../components/history/useOpenMatch';
import { MatchSlab } from '../../components/MatchReport/MatchSlab';
import { ReportScroll } from '../../components/MatchReport/ReportScroll';
import { IsNarrowPane } from '../../components/MatchReport/useReportLayout';
import { useSummary } from '../../components/MatchReport/useSummary';
import {
  Button,
  EmptyState,
  IconButton,
  makeStyles,
  Row,
  space,
  Stack,
  Text,
  useIsOverlayOpen,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { useSystemBack } from '../../flows/useSystemBack';
import { useMatch } from '../../store/matchHooks';

type Use = {
  /** The list has made way for the pane. */
  isAlone: boolean;
  onUse: (isInUse: boolean) => void;
};

type HeadingProps = Use & { title: string; children?: ReactNode };

function Heading({ title, isAlone, onUse, children }: HeadingProps) {
  const styles = useStyles();
  const isCovered = useIsOverlayOpen();
  useEffect(() => {
    if (isCovered) {
      onUse(true);
    }
  }, [isCovered, onUse]);
  const leave = useCallback(() => onUse(false), [onUse]);
  useSystemBack(isAlone && !isCovered ? leave : undefined);
  return (
    <Row gap="sm" style={styles.heading}>
      {isAlone && <IconButton icon="back" label={t`Back`} onPress={leave} />}
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The match's end has been undone, or it has been reopened. */
function LiveAgain({ record, ...use }: Use & { record: MatchRecord }) {
  const styles = useStyles();
  const openMatch = useOpenMatch();
  return (
    <>
      <Heading {...use} title={t`Live again`}>
        <Button
          label={t`Open the match`}
          icon="play"
          onPress={() => openMatch(record.match)}
        />
      </Heading>
      <Stack style={styles.content}>
        <MatchSlab record={record} />
        <Text
          color="textSecond"
          align="center"
        >{t`It leaves Stats until it is ended again`}</Text>
      </Stack>
    </>
  );
}

function Summary({ record, ...use }: Use & { record: MatchRecord }) {
  const { title, onMore, slab, segments, heading, pane, mainButton, panels } =
    useSummary(record);
  const styles = useStyles();
  const isNarrow = !useLayout().isVeryWide;
  return (
    <IsNarrowPane value={isNarrow}>
      <Heading {...use} title={title}>
        <IconButton icon="more" label={t`More`} onPress={onMore} />
      </Heading>
      <ReportScroll
        gap={space.md}
        top={
          <>
            {slab}
            {segments}
          </>
        }
        heading={heading}
      >
        {pane}
      </ReportScroll>
      <View style={styles.footer}>{mainButton}</View>
      {panels}
    </IsNarrowPane>
  );
}

/** The chosen result, beside the list. It is empty while out of view, since its match may be played on. */
export function SummaryPane({ matchId, ...use }: Use & { matchId?: string }) {
  const isInView = useIsFocused();
  const record = useMatch(isInView ? matchId : undefined);
  const Shown = record?.match.status === 'live' ? LiveAgain : Summary;
  return (
    <Stack fill>
      {record && <Shown key={matchId} record={record} {...use} />}
      {!record && isInView && use.isAlone && (
        <Heading {...use} title={t`Summary`} />
      )}
      {!matchId && (
        <EmptyState
          title={t`No result to show`}
          message={t`A finished match shows here, with its goals and rotation.`}
        />
      )}
      {matchId && isInView && record === null && (
        <EmptyState
          title={t`This match cannot be shown`}
          message={t`Its data could not be read. A backup can restore it.`}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(colors => ({
  heading: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
