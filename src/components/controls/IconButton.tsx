import type { ReactElement } from 'react';

import { COLOURS, RADIUS } from '../../constants/theme';
import { Icon, shared, Tappable, type Colour, type IconName, type TappableProps } from '../basics';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  colour?: Colour;
  fill?: Colour;
}

/** A round button that shows an icon, and gives its label to screen readers. */
export function IconButton({
  icon,
  label,
  colour = 'text',
  fill = 'clear',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[shared.centred, { backgroundColor: COLOURS[fill], borderRadius: RADIUS.round }, style]}
    >
      <Icon name={icon} colour={colour} size={22} />
    </Tappable>
  );
}
