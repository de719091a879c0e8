import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Palette } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { FONT_SCALE_LIMIT, type TextVariant } from '../../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
