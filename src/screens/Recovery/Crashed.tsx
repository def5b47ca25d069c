import { exportAllData } from '../../components/transfer';
import { TransferProgress } from '../../components/transfer/TransferProgress';
import { UnsavedMark } from '../../components/UnsavedMark';
import { Button, EmptyState, OverlayHost, Screen } from '../../design-system';
import { updateSettings } from '../../store/settings';

export function Crashed({ onRetry }: { onRetry: () => void }) {
  function retry() {
    // The open match may be what fails, and would then fail at every start.
    updateSettings({ openMatchId: undefined });
    onRetry();
  }
  return (
    <OverlayHost>
      <Screen>
        <EmptyState
          title="Something went wrong"
          message="This screen could not be shown. Your teams and matches are still on this device, and a running clock keeps time."
        >
          <Button
            label="Try again"
            tone="primary"
            icon="reopen"
            onPress={retry}
          />
          <Button
            label="Export all data"
            icon="share"
            onPress={exportAllData}
          />
        </EmptyState>
      </Screen>
      <UnsavedMark />
      <TransferProgress />
    </OverlayHost>
  );
}
