import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { WrapRow } from './WrapRow';

/** Two fit across a card on the smallest phone at the default text size. */
const MIN_BUTTON_WIDTH = 120;

interface ButtonPairProps {
  leading: ButtonProps;
  trailing: ButtonProps;
}

/** Two buttons of equal width, side by side. Larger text stacks them. */
export function ButtonPair({ leading, trailing }: ButtonPairProps): ReactElement {
  const buttonStyle = {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale,
  };
  return (
    <WrapRow>
      <Button {...leading} style={buttonStyle} />
      <Button {...trailing} style={buttonStyle} />
    </WrapRow>
  );
}
