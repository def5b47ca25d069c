import { t } from '@lingui/core/macro';
import { RecoveryPage } from './RecoveryPage';

export function NewerStore() {
  return (
    <RecoveryPage
      title={t`Update Rombo`}
      message={t`Your teams and matches are marked as saved by a newer version, and have been left untouched. If there is no update, export them, install Rombo afresh and import the file.`}
    />
  );
}
