import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../app-text/app-text.component';
import { Touchable, type TouchableProps } from '../touchable/touchable.component';
import { useChipStyles } from './chip.styles';

export interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

/** A short label. With `onPress`, it is a button inside a full-size touch target. */
export function Chip({
  label,
  isSelected = false,
  trailingIcon: Icon,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useChipStyles();
  const { colors, sizes } = useAppTheme();
  const color = isSelected ? 'textOnAccent' : 'text';
  const content = (
    <View style={[styles.chip, isSelected && styles.selected]}>
      <AppText variant="detail" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {Icon && (
        <View>
          <Icon size={sizes.iconSmall} color={colors[color]} />
        </View>
      )}
    </View>
  );
  if (!touchableProps.onPress) return content;
  return (
    <Touchable {...touchableProps} style={styles.touchTarget}>
      {content}
    </Touchable>
  );
}
