import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { ColourSwatches } from '../../../shared/components/colour-swatches/colour-swatches.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { useHardwareBack } from '../../../shared/context/hardware-back.hooks';
import { SIZES, SPACING } from '../../../shared/theme/tokens';
import type { AnnotationEditing, MenuTarget } from '../hooks/annotation-editing.hooks';
import { computeMenuPosition } from '../menu-placement';
import { useReaderStyles } from '../reader.styles';

const BORDER_WIDTH_SUM = 2;

/** Replaces the system's selection menu, which `EngineView` suppresses. */
export function SelectionMenu({
  target: { content, isStored, rect, extension },
  editing,
}: {
  target: MenuTarget;
  editing: AnnotationEditing;
}): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useReaderStyles();
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useHardwareBack(editing.closeMenu);
  const width = (isStored ? 7 : 6) * SIZES.touchTarget + BORDER_WIDTH_SUM;
  const rowCount = 1 + Number(content.noteText !== null) + Number(extension !== undefined);
  const height = rowCount * SIZES.touchTarget + BORDER_WIDTH_SUM;
  const bounds = {
    x: insets.left + SPACING.xs,
    y: insets.top + SPACING.xs,
    width: frame.width - insets.left - insets.right - SPACING.sm,
    height: frame.height - insets.top - insets.bottom - SPACING.sm,
  };
  return (
    <View
      role="toolbar"
      aria-label={t('annotation.menu')}
      style={[
        styles.menu,
        { width, ...computeMenuPosition({ anchor: rect, bounds, width, height }) },
      ]}
    >
      <View style={styles.menuRow}>
        <ColourSwatches
          value={isStored ? content.colour : null}
          getLabel={(colour) => t(`annotation.highlightIn.${colour}`)}
          onPress={(colour) => editing.applyColour(content, colour)}
        />
        <ToolbarButton
          icon={NotebookPen}
          label={t('annotation.note')}
          onPress={() => editing.openNoteEditor(content)}
        />
        <ToolbarButton
          icon={Copy}
          label={t('annotation.copy')}
          onPress={() => editing.copyQuote(content)}
        />
        {isStored && (
          <ToolbarButton
            icon={Trash}
            color="danger"
            label={t('annotation.delete')}
            onPress={() => void editing.removeAnnotation(content)}
          />
        )}
      </View>
      {content.noteText !== null && (
        <Touchable
          accessibilityHint={t('annotation.editNote')}
          onPress={() => editing.openNoteEditor(content)}
          style={styles.menuTextRow}
        >
          <AppText variant="detail" numberOfLines={1}>
            {content.noteText}
          </AppText>
        </Touchable>
      )}
      {extension && (
        <Touchable onPress={() => editing.extendSelection()} style={styles.menuTextRow}>
          <AppText variant="detail" color="accent" numberOfLines={1}>
            {t(`annotation.extendTo.${extension}`)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
