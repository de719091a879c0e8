import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../../shared/context/services.context';
import { EnginePdfView } from '../../../../shared/widgets/pdf-view/engine-pdf-view.component';
import {
  type PdfAccess,
  PdfPasswordGate,
} from '../../../../shared/widgets/pdf-view/pdf-password-gate.component';
import { type ReadingModeProps, STATUS_LINE_HEIGHT } from '../reading-mode';
import { usePdfReader } from './pdf-reader.hooks';

function UnlockedPdfReader({
  access,
  ...modeProps
}: ReadingModeProps & { access: PdfAccess }): ReactElement {
  const { NativePdfView } = useServices().adapters;
  const insets = useSafeAreaInsets();
  const { viewName, viewProps } = usePdfReader(modeProps, access);
  const PdfView = viewName === 'native' ? NativePdfView : EnginePdfView;
  return (
    <View
      testID={`pdf-view-${viewName}`}
      style={{ position: 'absolute', ...insets, bottom: insets.bottom + STATUS_LINE_HEIGHT }}
    >
      <PdfView key={viewName} {...viewProps} />
    </View>
  );
}

export function PdfReader(props: ReadingModeProps): ReactElement {
  return (
    <PdfPasswordGate item={props.item} onClose={props.onClose}>
      {(access) => <UnlockedPdfReader {...props} access={access} />}
    </PdfPasswordGate>
  );
}
