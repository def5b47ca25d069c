import { plural, t } from '@lingui/core/macro';
import xor from 'lodash/xor';
import { useCallback, useState } from 'react';
import { PickTiles } from '../../components/prompts/PickTiles';
import { Button, FormModal } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { leaveOut } from '../../engine/match/commands/draftSquad';
import { acceptedOrTold } from '../../flows/acceptedOrTold';

type Props = { record: MatchRecord; run: RunCommand; onClose: () => void };

export function LeaveOutModal({ record, run, onClose }: Props) {
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const toggle = useCallback(
    (personId: string) => setChosenIds(ids => xor(ids, [personId])),
    [],
  );
  return (
    <FormModal
      title={t`Who is not playing?`}
      onClose={onClose}
      footer={
        <Button
          label={plural(chosenIds.length, {
            0: 'Leave out',
            one: 'Leave out # player',
            other: 'Leave out # players',
          })}
          tone="primary"
          disabled={chosenIds.length === 0}
          onPress={() => acceptedOrTold(run(leaveOut(chosenIds))) && onClose()}
        />
      }
    >
      <PickTiles
        record={record}
        columns={5}
        personIds={record.players.map(({ id }) => id)}
        chosenIds={chosenIds}
        onPick={toggle}
      />
    </FormModal>
  );
}
