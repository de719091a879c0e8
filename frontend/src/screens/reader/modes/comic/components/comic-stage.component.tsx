import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type ComicStageProps, useComicStage } from '../comic.hooks';
import { useComicStyles } from '../comic.styles';
import type { Stage } from '../stage/stage';
import { useStagePicture } from '../stage/stage.hooks';
import { PagePlaceholderView } from './page-placeholder.component';

/** Renders once. After that, the UI thread redraws it without React. */
const StageCanvas = memo(function StageCanvas({ stage }: { stage: Stage }): ReactElement {
  const styles = useComicStyles();
  const picture = useStagePicture(stage);
  return (
    <Canvas style={styles.fill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
});

export function ComicStage(props: ComicStageProps): ReactElement {
  const styles = useComicStyles();
  const { stage, gesture, status } = useComicStage(props);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="comic-page"
          accessible
          role="img"
          aria-label={status.label}
          aria-busy={status.isLoading}
          collapsable={false}
          style={styles.fill}
        >
          <StageCanvas stage={stage} />
        </View>
      </GestureDetector>
      {status.placeholders.map((placeholder) => (
        <PagePlaceholderView
          key={placeholder.pageIndex}
          stage={stage}
          viewportHeight={props.viewport.height}
          {...placeholder}
        />
      ))}
    </>
  );
}
