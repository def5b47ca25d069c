import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Key,
  Row,
  Segments,
  Stack,
  Text,
  useLayout,
} from '../../design-system';
import type { Side } from '../../domain/eventKinds';
import type { Shootout } from '../../domain/shootout';
import type { Command } from '../../engine/match/commands/command';
import { setOrder } from '../../engine/shootout/kicks';
import { kicksFirst } from '../../presenters/penalties';

/** How many kicks each, and the two keys that say who goes first. */
export function useOrderChoice(
  shootout: Shootout,
  onChoose: (command: Command) => void,
) {
  const [chosen, choose] = useState<Shootout['kicksEach']>();
  const { isTablet } = useLayout();
  const kicksEach = chosen ?? shootout.kicksEach;
  const key = (first: Side) => (
    <Key
      label={kicksFirst(first)}
      onPress={() => onChoose(setOrder({ first, kicksEach }))}
      large={isTablet}
      style={[styles.key, isTablet && styles.tall]}
    />
  );
  return {
    kicksEach,
    body: (
      <Stack gap="md">
        <Segments
          label={t`Kicks before sudden death`}
          options={[
            { value: '5', label: t`Five each` },
            { value: '3', label: t`Three each` },
          ]}
          value={String(kicksEach)}
          onChange={value => choose(value === '3' ? 3 : 5)}
        />
        <Text color="textSecond" align="center">
          {t`Then sudden death, if it is still level.`}
        </Text>
      </Stack>
    ),
    keys: (
      <Row gap="md">
        {key('for')}
        {key('against')}
      </Row>
    ),
  };
}

const styles = StyleSheet.create({
  key: { flex: 1, minHeight: 58 },
  tall: { minHeight: 84 },
});
