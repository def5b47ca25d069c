import { t } from '@lingui/core/macro';
import { Button } from '../../design-system';
import { updateSettings } from '../../store/settings';
import { RecoveryPage } from './RecoveryPage';

export function Crashed({ onRetry }: { onRetry: () => void }) {
  function retry() {
    // The open match may be what fails, and would then fail at every start.
    updateSettings({ openMatchId: undefined });
    onRetry();
  }
  return (
    <RecoveryPage
      title={t`Something went wrong`}
      message={t`This screen could not be shown. Your teams and matches are still on this device, and a running clock keeps time.`}
    >
      <Button
        label={t`Try again`}
        tone="primary"
        icon="reopen"
        onPress={retry}
      />
    </RecoveryPage>
  );
}
