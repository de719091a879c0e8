import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text/app-text.component';
import { InputBox, type InputBoxProps } from './input-box.component';
import { useTextFieldStyles } from './text-field.styles';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useTextFieldStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <InputBox aria-label={label} isInvalid={errorMessage !== undefined} {...inputProps} />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
