import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button/button.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import type { OpenedDocument } from '../modes/reading-mode';
import { getPageLabel } from '../reader.labels';
import type { ReturnPoint } from '../reader.preferences';
import { useReaderStyles } from '../reader.styles';

interface ReturnButtonProps {
  returnPoint: ReturnPoint;
  pages: OpenedDocument['pages'];
  onReturn: () => void;
  onDismiss: () => void;
}

export function ReturnButton({
  returnPoint: { pageIndex, percent },
  pages,
  onReturn,
  onDismiss,
}: ReturnButtonProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useReaderStyles();
  const label =
    pageIndex === undefined
      ? t('backToPercent', { percent: Math.round(percent) })
      : t('backToPage', { label: getPageLabel(pageIndex, pages) });
  return (
    <View style={styles.pill}>
      <Button
        variant="text"
        icon={Undo2}
        label={label}
        onPress={() => onReturn()}
        style={styles.shrinkingText}
      />
      <ToolbarButton
        icon={X}
        label={t('stayHere')}
        color="textSecondary"
        onPress={() => onDismiss()}
      />
    </View>
  );
}
