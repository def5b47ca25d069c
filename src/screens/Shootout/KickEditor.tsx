import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { FieldError, IconButton, Sheet, Text } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Command, RunCommand } from '../../engine/match/commands/command';
import { correctKick, deleteLastKick } from '../../engine/shootout/kicks';
import type { TakenKick } from '../../engine/shootout/standing';
import { kickOutcome, turnName } from '../../presenters/penalties';
import { refusalText } from '../../presenters/refusals';
import { KickKeys } from './KickKeys';
import { Takers } from './Takers';

type Props = {
  record: MatchRecord;
  kick: TakenKick;
  isLast: boolean;
  run: RunCommand;
  onClose: () => void;
};

export function KickEditor({ record, kick, isLast, run, onClose }: Props) {
  const [playerId, setPlayerId] = useState(kick.playerId);
  const [problem, setProblem] = useState<string>();

  function save(command: Command) {
    const outcome = run(command);
    if (outcome.ok) {
      onClose();
    } else {
      setProblem(refusalText(outcome));
    }
  }

  return (
    <Sheet
      title={turnName(kick)}
      note={kickOutcome(kick.scored)}
      action={
        isLast && (
          <IconButton
            icon="delete"
            label={t`Delete kick`}
            color="danger"
            onPress={() => save(deleteLastKick)}
          />
        )
      }
      footer={
        <>
          <FieldError message={problem} />
          <KickKeys
            onKick={scored =>
              save(correctKick(kick.index, { scored, playerId }))
            }
          />
        </>
      }
      onClose={onClose}
    >
      <Text color="textSecond">
        {kick.side === 'for'
          ? t`Choose who took it, then what happened.`
          : t`Choose what happened.`}
      </Text>
      {kick.side === 'for' && (
        <Takers record={record} chosenId={playerId} onChoose={setPlayerId} />
      )}
    </Sheet>
  );
}
