import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppTheme } from '../../theme/theme';
import { ToolbarButton } from '../button/toolbar-button.component';
import { InputBox, type InputBoxProps } from './input-box.component';

export interface SearchFieldProps extends Omit<InputBoxProps, 'leading' | 'trailing'> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const SearchIcon = memo(function SearchIcon(): ReactElement {
  const { colors, sizes } = useAppTheme();
  return <Search size={sizes.icon} color={colors.textSecondary} />;
});

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<SearchIcon />}
      trailing={
        inputProps.value !== '' && (
          <ToolbarButton
            icon={X}
            label={t('clear')}
            color="textSecondary"
            onPress={() => inputProps.onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
