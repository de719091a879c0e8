import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../shared/components/button/button.component';
import { StatusView } from '../shared/components/status-view/status-view.component';
import { useAppStyles } from './app.styles';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useAppStyles();
  return (
    <View style={styles.root}>
      <StatusView icon={TriangleAlert} title={t('crashTitle')} message={t('crashMessage')}>
        <Button label={t('retry')} onPress={() => resetErrorBoundary()} />
      </StatusView>
    </View>
  );
}
