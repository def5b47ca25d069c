import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '../../design-system';
import { noAnswerText } from '../../presenters/storage';
import { RecoveryPage } from './RecoveryPage';

type Props = { onLoad: (despiteStalls: boolean) => Promise<void> };

export function Stalled({ onLoad }: Props) {
  const [stage, setStage] = useState<'failed' | 'busy' | 'failedAgain'>(
    'failed',
  );
  async function load(despiteStalls: boolean) {
    setStage('busy');
    await onLoad(despiteStalls);
    setStage('failedAgain');
  }
  return (
    <RecoveryPage
      title={t`Your data could not be read`}
      message={noAnswerText()}
    >
      <Button
        label={t`Try again`}
        tone="primary"
        icon="reopen"
        busy={stage === 'busy'}
        onPress={() => load(false)}
      />
      {stage === 'failedAgain' && (
        <Button label={t`Open what can be read`} onPress={() => load(true)} />
      )}
    </RecoveryPage>
  );
}
