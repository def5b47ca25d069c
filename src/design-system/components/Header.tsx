import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { makeStyles } from '../themes/theme';
import { size, space } from '../tokens/measures';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  /** Without it, this is the large title of a tab. */
  onBack?: () => void;
  /** IconButtons at the end of the line. */
  actions?: ReactNode;
};

export function Header({ title, onBack, actions }: Props) {
  const styles = useStyles();
  return (
    <Row style={onBack ? styles.ruled : styles.large}>
      {onBack && (
        <IconButton
          icon="back"
          label={t`Back`}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Text
        role="heading"
        variant={onBack ? 'title' : 'pageTitle'}
        align={onBack && 'center'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  large: { minHeight: 60, marginHorizontal: space.lg, paddingTop: space.md },
  ruled: {
    minHeight: 52,
    marginHorizontal: space.lg,
    borderBottomWidth: size.frame,
    borderColor: colors.frame,
  },
  title: { flex: 1 },
  back: { marginLeft: -space.sm },
  actions: { minWidth: size.touch, marginRight: -space.sm },
}));
