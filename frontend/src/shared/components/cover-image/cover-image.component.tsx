import { Image } from 'expo-image';
import { memo, type ReactElement, useState } from 'react';
import { COVER_ASPECT_RATIO } from '../../theme/tokens';
import { useCoverImageStyles } from './cover-image.styles';
import { GeneratedCover } from './generated-cover.component';

export interface CoverImageProps {
  /** A loadable URI, or null for a cover generated from the title and author. */
  uri: string | null;
  title: string;
  author?: string;
  width: number;
}

export const CoverImage = memo(function CoverImage({
  uri,
  title,
  author,
  width,
}: CoverImageProps): ReactElement {
  const styles = useCoverImageStyles();
  // Lists recycle this component, so the failure belongs to a URI and not to the instance.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const height = Math.round(width / COVER_ASPECT_RATIO);
  if (uri === null || uri === failedUri) {
    return <GeneratedCover title={title} author={author} width={width} height={height} />;
  }
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      style={[styles.cover, styles.image, { width, height }]}
    />
  );
});
