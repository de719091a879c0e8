import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../theme/theme';
import { COVER_ASPECT_RATIO } from '../../theme/tokens';

export interface CoverImageProps {
  /** A loadable URI, or null for a cover generated from the title and author. */
  uri: string | null;
  title: string;
  author?: string;
  width: number;
}

export function CoverImage({ uri, width }: CoverImageProps): ReactElement {
  const { colors, radii } = useAppTheme();
  return (
    <Image
      source={uri}
      alt=""
      style={{
        width,
        aspectRatio: COVER_ASPECT_RATIO,
        borderRadius: radii.sm,
        backgroundColor: colors.control,
      }}
    />
  );
}
