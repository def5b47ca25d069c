import { t } from '@lingui/core/macro';
import { ProgressDialog } from '../../components/ProgressDialog';
import { UnsavedMark } from '../../components/UnsavedMark';
import { Button, EmptyState, OverlayHost, Screen } from '../../design-system';
import { exportAllData } from '../../flows/files/exportFiles';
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
          title={t`Something went wrong`}
          message={t`This screen could not be shown. Your teams and matches are still on this device, and a running clock keeps time.`}
        >
          <Button
            label={t`Try again`}
            tone="primary"
            icon="reopen"
            onPress={retry}
          />
          <Button
            label={t`Export all data`}
            icon="share"
            onPress={exportAllData}
          />
        </EmptyState>
      </Screen>
      <UnsavedMark />
      <ProgressDialog />
    </OverlayHost>
  );
}
