import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadingView } from '../../../../../shared/components/status-view/status-view.component';
import { APP_THEMES, AppThemeContext } from '../../../../../shared/theme/theme';
import { PdfPasswordGate } from '../../../../../shared/widgets/pdf-view/pdf-password-gate.component';
import { type ReadingModeProps, STATUS_LINE_HEIGHT } from '../../reading-mode';
import { useComicSession } from '../comic.hooks';
import { useComicStyles } from '../comic.styles';
import { ComicStage } from './comic-stage.component';

function ComicViewport({
  modeProps,
  password,
}: {
  modeProps: ReadingModeProps;
  password?: string;
}): ReactElement {
  const styles = useComicStyles();
  const insets = useSafeAreaInsets();
  const session = useComicSession(modeProps, password);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(() => ({ width, height }), [height, width]);

  return (
    <AppThemeContext value={APP_THEMES.black}>
      <View
        style={[
          styles.viewport,
          {
            marginTop: insets.top,
            marginLeft: insets.left,
            marginRight: insets.right,
            marginBottom: insets.bottom + STATUS_LINE_HEIGHT,
          },
        ]}
        // A covered screen reports an empty layout, which must not reset the view.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && layout.height > 0 && setSize(layout)
        }
      >
        {session && width > 0 ? (
          <ComicStage session={session} viewport={viewport} modeProps={modeProps} />
        ) : (
          <LoadingView />
        )}
      </View>
    </AppThemeContext>
  );
}

export function ComicView(modeProps: ReadingModeProps): ReactElement {
  return (
    <PdfPasswordGate item={modeProps.item} onClose={modeProps.onClose}>
      {({ password }) => <ComicViewport modeProps={modeProps} password={password} />}
    </PdfPasswordGate>
  );
}
