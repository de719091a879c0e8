import { type ReactElement, useState } from 'react';
import type { ReaderSheetName } from '../hooks/reader-session.hooks';
import type { ReadingMode } from '../modes/reading-mode';
import { AppearanceSheet } from './appearance-sheet.component';
import { EndSheet } from './end-sheet.component';
import { ExternalLinkDialog } from './external-link-dialog.component';
import { NavigationSheet } from './navigation-sheet.component';
import { NoteSheet } from './note-sheet.component';
import { PagesSheet } from './pages-sheet.component';
import { SearchSheet } from './search-sheet.component';
import type { ReaderSheetProps } from './sheet.types';

export function ReaderSheets({
  mode,
  session,
  openedDocument,
}: Pick<ReaderSheetProps, 'session' | 'openedDocument'> & { mode: ReadingMode }): ReactElement {
  const { activeSheet, editing, externalUrl } = session;
  // A sheet mounts when it first opens, and then keeps its state, such as the search results.
  const [mountedSheets, setMountedSheets] = useState<ReaderSheetName[]>([]);
  if (activeSheet !== null && !mountedSheets.includes(activeSheet))
    setMountedSheets([...mountedSheets, activeSheet]);

  function renderSheet(name: ReaderSheetName): ReactElement {
    const props: ReaderSheetProps = {
      session,
      openedDocument,
      isVisible: activeSheet === name,
      onClose: () => session.setActiveSheet(null),
    };
    if (name === 'appearance')
      return <AppearanceSheet key={name} {...props} SettingsPanel={mode.SettingsPanel} />;
    const Sheet = {
      navigation: NavigationSheet,
      search: SearchSheet,
      pages: PagesSheet,
      end: EndSheet,
    }[name];
    return <Sheet key={name} {...props} />;
  }

  return (
    <>
      {mountedSheets.map(renderSheet)}
      {editing.editedNote && (
        <NoteSheet
          key={editing.editedNote.id}
          initialContent={editing.editedNote}
          isStored={editing.annotations.some(({ id }) => id === editing.editedNote?.id)}
          onDelete={editing.removeAnnotation}
          onHidden={editing.closeNoteEditor}
        />
      )}
      {externalUrl !== null && (
        <ExternalLinkDialog url={externalUrl} onDismiss={session.dismissExternalUrl} />
      )}
    </>
  );
}
