import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { makeStyles } from '../themes/theme';
import { useOpenQuestion } from './confirmation';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ShowDialog } from './hostedDialog';
import { ToastView } from './ToastView';
import { useIsOverlayOpen } from './useOverlay';

function Underlay({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View
      collapsable={false}
      aria-hidden={useIsOverlayOpen()}
      style={styles.page}
    >
      {children}
    </View>
  );
}

/** Draws sheets, forms, confirmations and toasts over the app. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const question = useOpenQuestion(state => state.question);
  const [dialog, showDialog] = useState<ReactNode>();
  return (
    <ShowDialog value={showDialog}>
      <Portal.Host>
        <Underlay>{children}</Underlay>
        {dialog}
        {question && <ConfirmationDialog {...question} />}
      </Portal.Host>
      <ToastView />
    </ShowDialog>
  );
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
