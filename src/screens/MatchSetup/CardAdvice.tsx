import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Icon, size, space, tell, Text, Touchable } from '../../design-system';
import { dotted, paragraphs } from '../../i18n/phrases';

/** Names those who may be banned. It only advises: each competition has its own rules. */
export function CardAdvice({ warnings }: { warnings: string[] }) {
  const explain = () =>
    tell({
      title: t`They may be suspended`,
      message: paragraphs(
        warnings.join('\n'),
        t`Reds are from this competition’s last match, and yellows from the whole season. Check the competition’s rules.`,
      ),
    });
  return warnings.length === 0 ? null : (
    <Touchable onPress={explain} style={styles.line}>
      <Icon name="warning" size={16} color="danger" />
      <Text variant="label" numberOfLines={2}>
        {dotted(...warnings)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    marginVertical: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
