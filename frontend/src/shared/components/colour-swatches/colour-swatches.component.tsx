import { ANNOTATION_COLOURS, type AnnotationColour } from '@endleaf/contracts/reading';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ANNOTATION_SWATCHES, TEXT_ON_SWATCH } from '../../theme/palettes';
import { defineThemedStyles } from '../../theme/theme';
import { SIZES } from '../../theme/tokens';
import { Touchable } from '../touchable/touchable.component';

const useStyles = defineThemedStyles(({ radii, sizes }) => ({
  row: { flexDirection: 'row' },
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));

export interface ColourSwatchesProps {
  value: AnnotationColour | null;
  getLabel: (colour: AnnotationColour) => string;
  onPress: (colour: AnnotationColour) => void;
}

export function ColourSwatches({ value, getLabel, onPress }: ColourSwatchesProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {ANNOTATION_COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-checked={colour === value}
          aria-label={getLabel(colour)}
          onPress={() => onPress(colour)}
          style={styles.touchTarget}
        >
          <View style={[styles.swatch, { backgroundColor: ANNOTATION_SWATCHES[colour] }]}>
            {colour === value && (
              <Check size={SIZES.iconSmall} strokeWidth={3} color={TEXT_ON_SWATCH} />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
