import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../app-text/app-text.component';
import { Button } from '../button/button.component';
import { ModalFrame, type ModalFrameProps } from './modal-frame.component';
import { useModalStyles } from './modal.styles';

export interface PromptDialogProps extends Pick<
  ModalFrameProps,
  'isVisible' | 'title' | 'onHidden'
> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks for confirmation. To show it over a sheet, render it among the sheet's children. */
export function PromptDialog({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
  ...frameProps
}: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useModalStyles();
  return (
    <ModalFrame position="center" onClose={onCancel} {...frameProps}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.dialogContent}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <AppText role="heading" variant="title">
          {frameProps.title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {children}
        <View style={styles.dialogButtons}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={() => onCancel()}
            style={styles.dialogButton}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={() => onConfirm()}
            style={styles.dialogButton}
          />
        </View>
      </ScrollView>
    </ModalFrame>
  );
}
