import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import { readerPreferences } from '../reader.preferences';
import { useReaderStyles } from '../reader.styles';

const DISPLAY_DURATION_MS = 5000;

/** Tells a new user how to reach the bars, each time an item opens until they have done so. */
export function ControlsHint({ areBarsVisible }: { areBarsVisible: boolean }): ReactElement | null {
  const { t } = useTranslation('reader');
  const styles = useReaderStyles();
  const { values, changeValues } = usePreferences(readerPreferences);
  const [hasExpired, setHasExpired] = useState(false);
  const { hasOpenedControls } = values;

  useEffect(() => {
    if (hasOpenedControls) return undefined;
    if (areBarsVisible) changeValues({ hasOpenedControls: true });
    const timer = setTimeout(() => setHasExpired(true), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [areBarsVisible, changeValues, hasOpenedControls]);

  if (hasOpenedControls || hasExpired) return null;
  return (
    <View style={styles.pillRow}>
      <View style={[styles.pill, styles.hint]}>
        <AppText variant="detail" style={styles.centeredText}>
          {t('controlsHint')}
        </AppText>
      </View>
    </View>
  );
}
