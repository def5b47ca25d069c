import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { LinkButton, Row, Stack, Text } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { useRun } from '../../store/matchHooks';
import { GuestModal } from '../guests/GuestModal';

type Props = { record: MatchRecord; offersGuest: boolean };

/** Says how a correction's times are counted, beside the way to add someone who was never listed. */
export function TimeHint({ record, offersGuest }: Props) {
  const run = useRun(record.match.id);
  const [isAddingGuest, setAddingGuest] = useState(false);
  return (
    <Row gap="sm">
      <Stack fill>
        <Text
          variant="caption"
          color="textSecond"
        >{t`Time played since the period began.`}</Text>
      </Stack>
      {offersGuest && (
        <LinkButton
          label={t`Add guest`}
          icon="addPerson"
          onPress={() => setAddingGuest(true)}
        />
      )}
      {isAddingGuest && (
        <GuestModal
          record={record}
          run={run}
          onClose={() => setAddingGuest(false)}
        />
      )}
    </Row>
  );
}
