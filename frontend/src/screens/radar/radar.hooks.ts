import { useTranslation } from 'react-i18next';
import { useDatabaseWrite } from '../../shared/context/database-write.hooks';
import { useAppDispatch } from '../../shared/context/store.hooks';
import { setRadarVisibility } from '../../shared/database/repositories/radar.repository';
import type { ItemSummary } from '../../shared/domain/item';
import { noticeShown } from '../../shared/services/notices/notices.slice';
import { radarHidingUndone } from '../../shared/services/radar/radar.saga';

/** Returns a function that snoozes or dismisses an item and offers to undo that. */
export function useHideFromRadar(): (
  item: ItemSummary,
  visibility: 'snoozed' | 'dismissed',
) => Promise<void> {
  const { t } = useTranslation(['radar', 'common']);
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  return async ({ id: itemId, title }, visibility) => {
    if (!(await writeDatabase((context) => setRadarVisibility(context, { itemId, visibility }))))
      return;
    dispatch(
      noticeShown({
        message: t(visibility, { title }),
        button: { label: t('common:undo'), action: radarHidingUndone({ itemId }) },
      }),
    );
  };
}
