import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { useAppTheme } from '../../../shared/theme/theme';
import { useListenStyles } from '../listen.styles';

const SKIP_SECONDS = 30;

export function TransportControls({
  isPlaying,
  onToggle,
  onSkip,
}: {
  isPlaying: boolean;
  onToggle: () => void;
  onSkip: (seconds: number) => void;
}): ReactElement {
  const { t } = useTranslation('listen');
  const styles = useListenStyles();
  const { colors, sizes, spacing } = useAppTheme();
  const ToggleIcon = isPlaying ? Pause : Play;

  function renderSkipButton(sign: 1 | -1): ReactElement {
    const Icon = sign === 1 ? RotateCw : RotateCcw;
    return (
      <Touchable
        aria-label={t(sign === 1 ? 'skipForward' : 'skipBack', { seconds: SKIP_SECONDS })}
        onPress={() => onSkip(sign * SKIP_SECONDS)}
        style={styles.skipButton}
      >
        <Icon size={sizes.control} strokeWidth={1.1} color={colors.text} />
        <AppText variant="captionBold" allowFontScaling={false} style={styles.skipLabel}>
          {SKIP_SECONDS}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.transport}>
      {renderSkipButton(-1)}
      <Touchable
        aria-label={t(isPlaying ? 'pause' : 'play')}
        onPress={onToggle}
        style={styles.playButton}
      >
        <ToggleIcon size={spacing.xxl} color={colors.textOnAccent} fill={colors.textOnAccent} />
      </Touchable>
      {renderSkipButton(1)}
    </View>
  );
}
