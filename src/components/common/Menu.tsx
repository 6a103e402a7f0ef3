import { useState, type ReactElement } from 'react';

import { RowGroup } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { RoundButton } from './RoundButton';
import { Sheet } from './Sheet';

interface MenuProps {
  title: string;
  items: ListRowProps[];
}

/** A sheet of actions that closes when one is chosen. */
export function MenuSheet({
  title,
  items,
  onClose,
}: MenuProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item, index) => (
          <ListRow
            key={index}
            kind="action"
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "More" button of a header. */
export function MenuButton(props: MenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
