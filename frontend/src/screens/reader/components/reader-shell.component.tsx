import { type ComponentType, memo, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import {
  type AppTheme,
  AppThemeContext,
  getReaderTheme,
  useAppTheme,
} from '../../../shared/theme/theme';
import { useReaderDisplay } from '../hooks/reader-display.hooks';
import {
  type ReaderSession,
  type ReaderSessionOptions,
  useReaderSession,
} from '../hooks/reader-session.hooks';
import type { ReadingMode, ReadingModeProps } from '../modes/reading-mode';
import { READING_MODES, selectModeName } from '../modes/select-mode';
import { readerPreferences } from '../reader.preferences';
import { useReaderStyles } from '../reader.styles';
import { ReaderSheets } from '../sheets/reader-sheets.component';
import { ReaderErrorView } from './reader-error-view.component';
import { ReaderOverlay } from './reader-overlay.component';
import { SelectionMenu } from './selection-menu.component';

/** Keeps a page turn, which re-renders the shell, from re-rendering the mode. */
const MemoizedModeView = memo(function ModeView({
  component: Component,
  ...modeProps
}: ReadingModeProps & { component: ComponentType<ReadingModeProps> }): ReactElement {
  return <Component {...modeProps} />;
});

function ReaderPage({
  mode,
  session,
  onThemeChange,
}: {
  mode: ReadingMode;
  session: ReaderSession;
  onThemeChange: (theme: AppTheme) => void;
}): ReactElement {
  const styles = useReaderStyles();
  const pageColors = mode.usePageColors(session.item);
  const theme = getReaderTheme(pageColors, useAppTheme());
  useEffect(() => onThemeChange(theme), [onThemeChange, theme]);
  const { menuTarget } = session.editing;
  return (
    <AppThemeContext value={theme}>
      <View testID="reader" style={[styles.screen, { backgroundColor: pageColors.background }]}>
        <MemoizedModeView component={mode.View} {...session.modeProps} />
        <ReaderOverlay session={session} pageColors={pageColors} />
        {menuTarget && <SelectionMenu target={menuTarget} editing={session.editing} />}
      </View>
    </AppThemeContext>
  );
}

/** The bars, sheets and annotation tools around whichever mode reads the item. */
export function ReaderShell(options: ReaderSessionOptions): ReactElement {
  const session = useReaderSession(options);
  const modeName = selectModeName(
    options.item,
    usePreferences(readerPreferences, options.item.id).values,
  );
  // The sheets are outside `ReaderPage`, because they stay open when the mode changes.
  const [sheetTheme, setSheetTheme] = useState(useAppTheme());
  useReaderDisplay();

  if (session.errorMessage !== null)
    return (
      <ReaderErrorView
        message={session.errorMessage}
        onRetry={session.retryOpening}
        onClose={options.onClose}
      />
    );
  return (
    <>
      <ReaderPage
        key={modeName}
        mode={READING_MODES[modeName]}
        session={session}
        onThemeChange={setSheetTheme}
      />
      {session.openedDocument && (
        <AppThemeContext value={sheetTheme}>
          <ReaderSheets
            mode={READING_MODES[modeName]}
            session={session}
            openedDocument={session.openedDocument}
          />
        </AppThemeContext>
      )}
    </>
  );
}
