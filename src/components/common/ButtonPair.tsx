import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { useTileStyle } from './useTileStyle';
import { WrapRow } from './WrapRow';

/** Two fit across a card on the smallest phone. */
const MIN_BUTTON_WIDTH = 120;

interface ButtonPairProps {
  leading: ButtonProps;
  trailing: ButtonProps;
}

/** Two buttons of equal width, side by side. Larger text stacks them. */
export function ButtonPair({ leading, trailing }: ButtonPairProps): ReactElement {
  const buttonStyle = useTileStyle(MIN_BUTTON_WIDTH);
  return (
    <WrapRow>
      <Button {...leading} style={buttonStyle} />
      <Button {...trailing} style={buttonStyle} />
    </WrapRow>
  );
}
