import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import type { Offer } from '../../components/OfferButton';
import { PromptClock } from '../../components/prompts/ClockToggle';
import { clockNote } from '../../components/prompts/usePlayerEntry';
import { EventMark } from '../../components/Timeline/EventMark';
import {
  GuestTag,
  Key,
  ListCard,
  ListRow,
  Row,
  Section,
  Sheet,
  showToast,
  Stack,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { earlierBy, MINUTE, SECOND } from '../../domain/time';
import { moveEarlier } from '../../engine/match/commands/corrections';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { dotted } from '../../i18n/phrases';
import { stepInWords } from '../../presenters/clockSteps';
import type { TimelineRow } from '../../presenters/timeline';
import { runOnMatch } from '../../store/matches';

const STEPS_MS = [10 * SECOND, 30 * SECOND, MINUTE, 2 * MINUTE];

type Props = {
  record: MatchRecord;
  row: TimelineRow;
  /** Those for which the strip has no room. */
  offers: Offer[];
  onClose: () => void;
};

/** Moves the latest entry back in time. */
export function EarlierSheet({ record, row, offers, onClose }: Props) {
  const at = row.events[0]!;

  function moveBy(ms: number) {
    const outcome = runOnMatch(record.match.id, moveEarlier(row.events, ms));
    if (acceptedOrTold(outcome)) {
      onClose();
      showToast(dotted(row.title, clockNote(record, earlierBy(at, ms))));
    }
  }

  return (
    <Sheet
      title={t`It was earlier`}
      action={<PromptClock record={record} />}
      onClose={onClose}
    >
      <Row gap="sm">
        <EventMark kind={row.kind} />
        <Stack fill>
          <Row gap="xs">
            <Text variant="name" numberOfLines={1}>
              {row.title}
            </Text>
            {row.person?.isGuest && <GuestTag />}
          </Row>
          <Text variant="caption" color="textSecond" numberOfLines={2}>
            {dotted(row.detail, clockNote(record, at))}
          </Text>
        </Stack>
      </Row>
      {offers.length > 0 && (
        <ListCard>
          {offers.map(({ label, hint, take }) => (
            <ListRow
              key={label}
              label={label}
              title={label}
              titleColor="action"
              detail={hint}
              onPress={() => {
                onClose();
                take();
              }}
            />
          ))}
        </ListCard>
      )}
      <Section title={t`Move it back by`}>
        <Row gap="sm">
          {STEPS_MS.map(ms => (
            <Key
              key={ms}
              label={stepInWords(ms)}
              large
              disabled={at.clockMs === 0}
              onPress={() => moveBy(ms)}
              style={styles.step}
            />
          ))}
        </Row>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, minHeight: 64 } });
