import { compact } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';

import { RowGroup } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { RoundButton } from './RoundButton';
import { Sheet } from './Sheet';

/** `false` stands for an action that does not apply, and is skipped. */
export type MenuItem = ListRowProps | false;

interface MenuProps {
  title: string;
  items: MenuItem[];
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
        {compact(items).map((item, index) => (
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

/** The "More" button of a header. Renders nothing for an empty menu. */
export function MenuButton(props: MenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!props.items.some(Boolean)) return null;

  return (
    <>
      <RoundButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
