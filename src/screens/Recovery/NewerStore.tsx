import { t } from '@lingui/core/macro';
import { EmptyState, Screen } from '../../design-system';

export function NewerStore() {
  return (
    <Screen>
      <EmptyState
        title={t`Update Rombo`}
        message={t`Your teams and matches were saved by a newer version of Rombo. They have been left untouched, and will be here once you have updated.`}
      />
    </Screen>
  );
}
