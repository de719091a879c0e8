import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services.context';
import { useAppDispatch } from '../../context/store.hooks';
import { writeAnnotationExport } from '../../services/notes/annotation-export.service';
import { noticeShown } from '../../services/notices/notices.slice';

/** Shares the annotations of one item, or of the library, as a Markdown file. */
export function useAnnotationExport(itemId?: string): {
  isExporting: boolean;
  shareExport: () => Promise<void>;
} {
  const { t } = useTranslation('notes');
  const services = useServices();
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport(): Promise<void> {
    setIsExporting(true);
    try {
      const file = await writeAnnotationExport(services, { itemId }).finally(() =>
        setIsExporting(false),
      );
      if (file)
        await services.adapters.shareSheet.shareFile({ ...file, mimeType: 'text/markdown' });
      else dispatch(noticeShown({ message: t('nothingToExport') }));
    } catch (error) {
      services.adapters.crashReporter.reportError(error);
      dispatch(noticeShown({ message: t('exportFailed') }));
    }
  }

  return { isExporting, shareExport };
}
