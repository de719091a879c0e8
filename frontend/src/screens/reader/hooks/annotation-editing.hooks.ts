import type { TextSelection, ViewRect } from '@endleaf/contracts/engine/reader';
import type { Annotation, AnnotationColour } from '@endleaf/contracts/reading';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useServices } from '../../../shared/context/services.context';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import {
  type AnnotationContent,
  deleteAnnotations,
  saveAnnotation,
} from '../../../shared/database/repositories/annotation.repository';
import { useListItemAnnotationsQuery } from '../../../shared/services/items/items.api';
import { noticeShown } from '../../../shared/services/notices/notices.slice';
import { annotationDeletionUndone } from '../../../shared/services/reading/reading.actions';

const NO_ANNOTATIONS: Annotation[] = [];

/** The selection or stored annotation that the menu acts on. */
export interface MenuTarget {
  content: AnnotationContent;
  isStored: boolean;
  rect: ViewRect;
  extension?: TextSelection['extension'];
}

export interface AnnotationEditing {
  annotations: Annotation[];
  menuTarget: MenuTarget | null;
  editedNote: AnnotationContent | null;
  setSelection: (selection: TextSelection | null) => void;
  openAnnotationMenu: (press: { annotationId: string; rect: ViewRect }) => void;
  closeMenu: () => void;
  extendSelection: () => void;
  applyColour: (content: AnnotationContent, colour: AnnotationColour) => void;
  copyQuote: (content: AnnotationContent) => void;
  openNoteEditor: (content: AnnotationContent) => void;
  closeNoteEditor: () => void;
  removeAnnotation: (content: AnnotationContent) => Promise<void>;
}

export function useAnnotationEditing({
  itemId,
  clearSelection,
  extendSelection,
}: {
  itemId: string;
  clearSelection: () => void;
  extendSelection: () => void;
}): AnnotationEditing {
  const { t } = useTranslation(['reader', 'common']);
  const { generateUuid, shareSheet, crashReporter } = useServices().adapters;
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  const annotations = useListItemAnnotationsQuery({ itemId }).data ?? NO_ANNOTATIONS;
  const [selectionTarget, setSelectionTarget] = useState<MenuTarget | null>(null);
  const [pressedTarget, setPressedTarget] = useState<MenuTarget | null>(null);
  const [editedNote, setEditedNote] = useState<AnnotationContent | null>(null);

  function closeMenu(): void {
    if (selectionTarget) clearSelection();
    setSelectionTarget(null);
    setPressedTarget(null);
  }

  function createSelectionTarget({ rect, extension, ...passage }: TextSelection): MenuTarget {
    const stored = annotations.find(({ locator }) => locator === passage.locator);
    const content = stored ?? {
      ...passage,
      id: generateUuid(),
      itemId,
      colour: 'yellow',
      noteText: null,
    };
    return { content, isStored: stored !== undefined, rect, extension };
  }

  /** A save or a sync can change the annotation while its menu is open. */
  function refreshTarget(target: MenuTarget | null): MenuTarget | null {
    const content = annotations.find(({ id }) => id === target?.content.id);
    return target && content ? { ...target, content } : target;
  }

  return {
    annotations,
    menuTarget: refreshTarget(selectionTarget ?? pressedTarget),
    editedNote,
    setSelection(selection) {
      if (selection) setPressedTarget(null);
      setSelectionTarget(selection && createSelectionTarget(selection));
    },
    openAnnotationMenu({ annotationId, rect }) {
      const content = annotations.find(({ id }) => id === annotationId);
      setPressedTarget(content ? { content, isStored: true, rect } : null);
    },
    closeMenu,
    extendSelection() {
      setSelectionTarget(null);
      extendSelection();
    },
    applyColour(content, colour) {
      closeMenu();
      void writeDatabase((context) => saveAnnotation(context, { ...content, colour }));
    },
    copyQuote({ quote }) {
      closeMenu();
      shareSheet
        .copyText({ text: quote })
        .then(
          () => dispatch(noticeShown({ message: t('annotation.copied') })),
          crashReporter.reportError,
        );
    },
    openNoteEditor(content) {
      closeMenu();
      setEditedNote(content);
    },
    closeNoteEditor: () => setEditedNote(null),
    async removeAnnotation(content) {
      closeMenu();
      if (
        !(await writeDatabase((context) =>
          deleteAnnotations(context, { column: 'id', value: content.id }),
        ))
      )
        return;
      dispatch(
        noticeShown({
          message: t(`annotation.deleted.${content.noteText ? 'note' : 'highlight'}`),
          button: { label: t('common:undo'), action: annotationDeletionUndone(content) },
        }),
      );
    },
  };
}
