import type { ReactNode } from 'react';
import { ListCard } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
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

/** A sheet of actions, which closes when one is chosen. */
export function Menu({ items, ...sheet }: Props) {
  return (
    <Sheet {...sheet}>
      <ListCard>
        {items.map(item => {
          if (!item) {
            return null;
          }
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
        })}
      </ListCard>
    </Sheet>
  );
}
