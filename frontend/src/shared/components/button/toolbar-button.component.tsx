import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useMemo } from 'react';
import type { Palette } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { Touchable, type TouchableProps } from '../touchable/touchable.component';
import { useButtonStyles } from './button.styles';

export interface ToolbarButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  color?: keyof Palette;
  isFilled?: boolean;
}

/** An icon-only button. */
export function ToolbarButton({
  icon: Icon,
  label,
  color = 'text',
  isFilled = false,
  style,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  const styles = useButtonStyles();
  const { colors, sizes } = useAppTheme();
  const icon = useMemo(
    () => <Icon size={sizes.icon} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />,
    [Icon, color, colors, isFilled, sizes],
  );
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.toolbar, style]}>
      {icon}
    </Touchable>
  );
}
