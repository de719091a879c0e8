import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../app-text/app-text.component';
import { Touchable, type TouchableProps } from '../touchable/touchable.component';
import { useListRowStyles } from './list-row.styles';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  value,
  icon: Icon,
  isDestructive = false,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useListRowStyles();
  const { colors, sizes } = useAppTheme();
  const content = (
    <>
      {Icon && (
        <Icon size={sizes.icon} color={isDestructive ? colors.danger : colors.textSecondary} />
      )}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="detail" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
      {trailing === undefined && <ChevronRight size={sizes.icon} color={colors.textSecondary} />}
    </Touchable>
  );
}
