import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { SectionLabel } from '../../../shared/components/list-row/section-label.component';
import { LoadErrorView } from '../../../shared/components/status-view/status-view.component';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import { pickerRequested } from '../../../shared/services/import/import.actions';
import { useListWatchedDirectoriesQuery } from '../../../shared/services/import/import.api';
import { useSourcesStyles } from '../sources.styles';
import { WatchedDirectoryCard } from './watched-directory-card.component';

export function WatchedDirectoryList(): ReactElement {
  const { t } = useTranslation('importing');
  const styles = useSourcesStyles();
  const dispatch = useAppDispatch();
  const { data: directories, isError, refetch } = useListWatchedDirectoriesQuery();
  return (
    <>
      <SectionLabel text={t('watched.title')} />
      <View style={styles.section}>
        <AppText variant="detail" color="textSecondary">
          {t('watched.description')}
        </AppText>
        {isError && <LoadErrorView onRetry={() => void refetch()} />}
        {directories?.map((directory) => (
          <WatchedDirectoryCard key={directory.id} directory={directory} />
        ))}
        <Button
          variant="dashed"
          icon={Plus}
          label={t('watched.add')}
          onPress={() => dispatch(pickerRequested('directory'))}
        />
      </View>
    </>
  );
}
