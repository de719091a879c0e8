import type { ReactElement } from 'react';
import { Text, type TextStyle, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COVER_VIEW_BOX, createCoverDesign } from './cover-design';
import { useCoverImageStyles } from './cover-image.styles';

/** A narrower cover shows a volume number or an initial, because its title would be illegible. */
const MIN_TITLED_WIDTH = 72;
const VOLUME_NUMBER = /[\s#]0*(\d{1,2})$/;
const TITLE_INITIAL = /^(?:(?:the|an?) )?.*?([\p{L}\p{N}])/iu;

interface GeneratedCoverProps {
  title: string;
  author?: string;
  width: number;
  height: number;
}

/** Patterned paper with a title label. Every dimension is proportional to `width`. */
export function GeneratedCover({
  title,
  author,
  width,
  height,
}: GeneratedCoverProps): ReactElement {
  const styles = useCoverImageStyles();
  const { palette, patternPath, titleScale } = createCoverDesign(title);
  const hasFullTitle = width >= MIN_TITLED_WIDTH;
  const getFont = (scale: number): TextStyle => ({
    fontSize: width * scale,
    lineHeight: width * scale * 1.2,
  });
  return (
    <View
      aria-hidden
      testID="generated-cover"
      style={[
        styles.cover,
        styles.generated,
        { width, height, paddingBottom: width * 0.2, backgroundColor: palette.ground },
      ]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={COVER_VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
        style={styles.pattern}
      >
        <Path d={patternPath} fill={palette.pattern} />
      </Svg>
      <View
        style={[
          styles.label,
          { width: width * (hasFullTitle ? 0.82 : 0.6), padding: width * 0.022 },
        ]}
      >
        {hasFullTitle ? (
          <View
            style={[
              styles.labelFrame,
              {
                borderColor: palette.ground,
                gap: width * 0.035,
                paddingVertical: width * 0.06,
                paddingHorizontal: width * 0.02,
              },
            ]}
          >
            <Text
              allowFontScaling={false}
              numberOfLines={5}
              style={[styles.title, getFont(titleScale)]}
            >
              {title}
            </Text>
            {author ? (
              <Text
                allowFontScaling={false}
                numberOfLines={2}
                style={[styles.author, getFont(0.072)]}
              >
                {author}
              </Text>
            ) : null}
          </View>
        ) : (
          <Text allowFontScaling={false} style={[styles.title, getFont(0.38)]}>
            {(VOLUME_NUMBER.exec(title) ?? TITLE_INITIAL.exec(title))?.[1]?.toUpperCase()}
          </Text>
        )}
      </View>
    </View>
  );
}
