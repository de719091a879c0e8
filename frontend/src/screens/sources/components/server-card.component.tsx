import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { SourceFailureText } from '../../../shared/components/source-failure/source-failure.component';
import { useSaveOperation } from '../../../shared/context/database-write.hooks';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import type { Source } from '../../../shared/domain/sources/source';
import { getOrigin, removeScheme } from '../../../shared/domain/sources/source-urls';
import { noticeShown } from '../../../shared/services/notices/notices.slice';
import { checkSource } from '../../../shared/services/sources/source-session';
import { SourceCard } from './source-card.component';

export function ServerCard({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation('sources');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runOperation = useSaveOperation();
  const [isTesting, setIsTesting] = useState(false);
  const { id: sourceId, name, type, failure } = source;
  const resultColor = failure ? 'danger' : 'success';

  async function testServer(): Promise<void> {
    setIsTesting(true);
    await runOperation(async (services) => {
      if (!(await checkSource(services, source)).failure)
        dispatch(noticeShown({ message: t('list.testPassed', { name }) }));
    });
    setIsTesting(false);
  }

  return (
    <SourceCard
      name={name}
      statusText={t('list.summary', {
        type: t(`types.${type}.name`),
        host: removeScheme(getOrigin(source.baseUrl)),
      })}
      statusColor={isTesting ? 'textSecondary' : resultColor}
      details={
        failure && !isTesting ? (
          <SourceFailureText type={type} failure={failure} variant="caption" />
        ) : (
          <AppText variant="caption" color={isTesting ? 'textSecondary' : 'success'}>
            {t(isTesting ? 'list.testing' : 'list.connected')}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('SourceBrowser', { sourceId, breadcrumbs: [] })}
    >
      <ToolbarButton
        icon={PlugZap}
        label={t('list.test', { name })}
        color="textSecondary"
        disabled={isTesting}
        onPress={() => void testServer()}
      />
      <ToolbarButton
        icon={Pencil}
        label={t('list.edit', { name })}
        color="textSecondary"
        onPress={() => navigation.navigate('SourceEditor', { source })}
      />
    </SourceCard>
  );
}
