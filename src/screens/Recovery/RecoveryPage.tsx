import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ProgressDialog } from '../../components/ProgressDialog';
import { UnsavedMark } from '../../components/UnsavedMark';
import { Button, EmptyState, OverlayHost, Screen } from '../../design-system';
import { exportAllData } from '../../flows/files/exportFiles';

type Props = { title: string; message: string; children?: ReactNode };

/** Shows in place of the app when that cannot run, and keeps the data within reach. */
export function RecoveryPage({ children, ...words }: Props) {
  return (
    <OverlayHost>
      <Screen>
        <EmptyState {...words}>
          {children}
          <Button
            label={t`Export all data`}
            tone={children ? 'plain' : 'primary'}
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
