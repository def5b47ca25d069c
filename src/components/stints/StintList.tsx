import { t } from '@lingui/core/macro';
import {
  Button,
  FormModal,
  ListCard,
  ListRow,
  Row,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { readClock } from '../../engine/match/queries/reading';
import { stintsOf } from '../../engine/match/queries/stints';
import { figuresOf, replay } from '../../engine/match/replay';
import { stintTimes } from '../../presenters/corrections';
import { formatDuration, formatElapsed } from '../../presenters/figures';
import { nameInText, numbered } from '../../presenters/people';
import { periodName } from '../../presenters/periods';
import { useMatchValue, usePeople } from '../../store/matchHooks';
import { openCorrection } from '../corrections/openCorrection';
import { PromptClock } from '../prompts/ClockToggle';
import { UndoButton } from '../UndoButton';
import { StintTracks } from './StintTracks';

type Props = { record: MatchRecord; personId: string; onClose: () => void };

/** One player's stints. Each opens in the stint form, and a missed one can be added. */
export function StintList({ record, personId, onClose }: Props) {
  const { match } = record;
  const person = usePeople(record).get(personId);
  const clockMs = useMatchValue(match.id, readClock) ?? 0;
  if (!person) {
    return null;
  }
  const stints = stintsOf(record, personId);
  const spans = figuresOf(replay(record), personId).stints;
  return (
    <FormModal
      title={numbered(person.number, nameInText(person))}
      note={stints.length > 0 && t`Tap a stint to correct it`}
      action={<PromptClock record={record} />}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button
            label={t`Add a stint`}
            icon="add"
            flex={1}
            onPress={() =>
              openCorrection(match.id, { of: 'missedStint', personId })
            }
          />
          {record.journal.at(-1)?.action.code === 'stint' && (
            <UndoButton matchId={match.id} />
          )}
        </Row>
      }
    >
      {spans.length > 0 && (
        <StintTracks
          record={record}
          tracks={[{ person, was: spans, is: spans }]}
        />
      )}
      <ListCard>
        {stints.length === 0 && (
          <ListRow
            title={t`No time on court`}
            detail={t`If a substitution was missed, add the stint.`}
          />
        )}
        {stints.map((stint, index) => (
          <ListRow
            key={index}
            testID="stint"
            title={stintTimes(stint)}
            detail={periodName(stint.from.period, match)}
            leadsOn
            trailing={
              <Text variant="figure">
                {stint.to
                  ? formatDuration(stint.to.clockMs - stint.from.clockMs)
                  : formatElapsed(clockMs - stint.from.clockMs)}
              </Text>
            }
            onPress={() => openCorrection(match.id, { of: 'stint', stint })}
          />
        ))}
      </ListCard>
    </FormModal>
  );
}
