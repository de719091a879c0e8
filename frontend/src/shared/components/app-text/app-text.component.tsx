import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Palette } from '../../theme/palettes';
import { defineThemedStyles } from '../../theme/theme';
import { FONT_SCALE_LIMIT, type TextVariant } from '../../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

const useVariantStyles = defineThemedStyles(({ typography }) => typography);
const useColorStyles = defineThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], style]}
    />
  );
}
