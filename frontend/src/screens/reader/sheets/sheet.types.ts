import type { ReaderSession } from '../hooks/reader-session.hooks';
import type { OpenedDocument } from '../modes/reading-mode';

export interface ReaderSheetProps {
  session: ReaderSession;
  openedDocument: OpenedDocument;
  isVisible: boolean;
  onClose: () => void;
}
