import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HEADER_FONT_SCALE_LIMIT } from '../../theme/tokens';
import { useIsLandscape, useIsTablet } from '../../theme/window-size.hooks';
import { AppText } from '../app-text/app-text.component';
import { ToolbarButton } from '../button/toolbar-button.component';
import { ModalFrame, type ModalFrameProps } from './modal-frame.component';
import { useModalStyles } from './modal.styles';
import { useSheetLayout } from './sheet-layout.hooks';

export interface BottomSheetProps extends Omit<ModalFrameProps, 'position'> {
  /** Gives the sheet a fixed height and no scroll view, for content that renders its own list. */
  isTall?: boolean;
  /** A button that stays visible while the content scrolls. */
  footer?: ReactNode;
}

export function BottomSheet({
  isTall = false,
  footer,
  children,
  ...frameProps
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useModalStyles();
  const { position, style } = useSheetLayout({
    isTall,
    isPreview: frameProps.isBackdropTransparent ?? false,
  });
  const isTablet = useIsTablet();
  // On a phone in landscape, the keyboard leaves no room for both a header and a footer.
  const isFooterInHeader = useIsLandscape() && !isTablet;
  return (
    <ModalFrame position={position} {...frameProps}>
      <View style={style}>
        <View style={styles.sheetHeader}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_FONT_SCALE_LIMIT}
            style={styles.sheetTitle}
          >
            {frameProps.title}
          </AppText>
          {footer !== undefined && isFooterInHeader && (
            <View style={styles.headerAction}>{footer}</View>
          )}
          <ToolbarButton
            icon={X}
            label={t('close')}
            color="textSecondary"
            onPress={() => frameProps.onClose()}
          />
        </View>
        {isTall ? (
          children
        ) : (
          <ScrollView
            contentContainerStyle={styles.sheetContent}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
        )}
        {footer !== undefined && !isFooterInHeader && (
          <View style={styles.sheetFooter}>{footer}</View>
        )}
      </View>
    </ModalFrame>
  );
}
