import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { SectionLabel } from '../../../shared/components/list-row/section-label.component';
import { LoadErrorView } from '../../../shared/components/status-view/status-view.component';
import { useListSourcesQuery } from '../../../shared/services/sources/sources.api';
import { useSourcesStyles } from '../sources.styles';
import { ServerCard } from './server-card.component';

export function ServerList(): ReactElement {
  const { t } = useTranslation('sources');
  const styles = useSourcesStyles();
  const navigation = useNavigation();
  const { data: sources, isError, refetch } = useListSourcesQuery();
  return (
    <>
      <SectionLabel text={t('list.title')} />
      <View style={styles.section}>
        <AppText variant="detail" color="textSecondary">
          {t('list.description')}
        </AppText>
        {isError && <LoadErrorView onRetry={() => void refetch()} />}
        {sources?.map((source) => (
          <ServerCard key={source.id} source={source} />
        ))}
        <Button
          variant="dashed"
          icon={Plus}
          label={t('list.add')}
          onPress={() => navigation.navigate('SourceEditor', {})}
        />
      </View>
    </>
  );
}
