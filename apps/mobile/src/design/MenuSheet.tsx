import type { ReactNode } from 'react';

import { type IconName, LabelIcon } from './Icon';
import { Panel } from './Panel';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** When defined, the item is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  /** Also called when an item is chosen: after the exit animation, before the item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const { sheetRef, closeSheet } = useSheet();
  return (
    <Sheet ref={sheetRef} {...sheetProps}>
      <Panel>
        {items.map((item, index) => (
          <Row
            key={index}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={item.isSelected}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            leading={item.leading}
            trailing={item.isSelected && <LabelIcon name="check" color="accent" />}
            color={item.isDestructive ? 'danger' : 'text'}
            disabled={item.disabled}
            onPress={() =>
              closeSheet(() => {
                sheetProps.onClose();
                item.onPress();
              })
            }
          />
        ))}
      </Panel>
    </Sheet>
  );
}
