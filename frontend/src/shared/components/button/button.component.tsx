import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../app-text/app-text.component';
import { Touchable, type TouchableProps } from '../touchable/touchable.component';
import { useButtonStyles } from './button.styles';

const LABEL_COLORS = {
  primary: 'textOnAccent',
  secondary: 'text',
  danger: 'danger',
  text: 'accent',
  dashed: 'accent',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useButtonStyles();
  const { colors, sizes } = useAppTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[styles.base, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        Icon && <Icon size={sizes.icon} color={colors[labelColor]} />
      )}
      <AppText variant="heading" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
