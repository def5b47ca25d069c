import compact from 'lodash/compact';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { ListCard } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Row, Stack } from '../primitives/Stack';
import { useLayout } from '../themes/useLayout';
import { Sheet } from './Sheet';

type MenuItem = {
  label: string;
  detail?: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
};

type Props = {
  title: string;
  items: (MenuItem | false | undefined)[];
  action?: ReactNode;
  onClose: () => void;
};

/** As many as a phone on its side shows in one column. */
const MOST_IN_LOW_COLUMN = 5;

/** A sheet of actions, which closes when one is chosen. */
export function Menu({ items, ...sheet }: Props) {
  const shown = compact(items);
  const columns =
    useLayout().isLow && shown.length > MOST_IN_LOW_COLUMN ? 2 : 1;

  const row = (item: MenuItem) => {
    const color = item.destructive ? 'danger' : 'text';
    return (
      <ListRow
        key={item.label}
        label={item.label}
        title={item.label}
        titleColor={color}
        detail={item.detail}
        leading={<Icon name={item.icon} color={color} />}
        onPress={() => {
          sheet.onClose();
          item.onPress();
        }}
      />
    );
  };

  return (
    <Sheet {...sheet}>
      <Row gap="md" align="top">
        {range(columns).map(column => (
          <Stack key={column} fill>
            <ListCard>
              {shown.filter((_, index) => index % columns === column).map(row)}
            </ListCard>
          </Stack>
        ))}
      </Row>
    </Sheet>
  );
}
