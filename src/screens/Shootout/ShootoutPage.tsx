import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Header,
  IconButton,
  Row,
  Screen,
  size,
  space,
  Stack,
  useLayout,
} from '../../design-system';
import { useLeaveMatch } from '../../flows/useLeaveMatch';

type Props = {
  onMore: () => void;
  board: ReactNode;
  /** Shown where there is room under the board. */
  log: ReactNode;
  /** The line that says whose turn it is. */
  strip: ReactNode;
  children: ReactNode;
  keys: ReactNode;
};

/** The board above the takers, or beside them. Only the takers scroll, so the keys never move. */
export function ShootoutPage(props: Props) {
  const { onMore, board, log, strip, children, keys } = props;
  const { isLandscape, isTablet } = useLayout();
  return (
    <Screen
      narrow
      scrolls={false}
      header={
        <Header
          title={t`Penalties`}
          onBack={useLeaveMatch()}
          actions={<IconButton icon="more" label={t`More`} onPress={onMore} />}
        />
      }
      footer={!isLandscape && keys}
    >
      <View style={isLandscape ? styles.sideBySide : styles.stacked}>
        {isLandscape ? (
          <Stack fill>
            <ScrollView
              tabIndex={0}
              contentContainerStyle={[
                styles.boardBeside,
                !isTablet && styles.centred,
              ]}
            >
              {board}
              {isTablet && log}
            </ScrollView>
          </Stack>
        ) : (
          <View style={styles.boardAbove}>{board}</View>
        )}
        <Stack fill>
          <Row gap="sm" style={styles.strip}>
            {strip}
          </Row>
          <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {isLandscape && <View style={styles.keys}>{keys}</View>}
        </Stack>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stacked: {
    flex: 1,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
  },
  sideBySide: { flex: 1, flexDirection: 'row' },
  boardAbove: { paddingHorizontal: space.lg, paddingTop: space.md },
  boardBeside: {
    flexGrow: 1,
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  centred: { justifyContent: 'center' },
  strip: { paddingHorizontal: space.lg, marginTop: space.xs },
  body: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    // Room for the tags on the first row's top edge.
    paddingTop: 10,
    paddingBottom: space.sm,
  },
  keys: { padding: space.lg, paddingTop: space.sm },
});
