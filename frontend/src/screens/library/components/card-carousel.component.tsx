import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { useListMetrics } from '../../../shared/components/paged-list/list-metrics.hooks';
import { useMountedCards } from '../../../shared/components/paged-list/offscreen-content.hooks';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { SPACING } from '../../../shared/theme/tokens';
import { useLibraryStyles } from '../library.styles';

const MAX_CARD_WIDTH = 400;
/** Leaves the edge of the next card visible. */
const CARD_WIDTH_RATIO = 0.82;

interface CardCarouselProps<Card> {
  title: string;
  cards: readonly Card[];
  renderContent: (card: Card) => ReactNode;
  getLabel?: (card: Card) => string;
  onPress: (card: Card) => void;
}

export function CardCarousel<Card extends { id: string }>({
  title,
  cards,
  renderContent,
  getLabel,
  onPress,
}: CardCarouselProps<Card>): ReactElement | null {
  const styles = useLibraryStyles();
  const { contentWidth } = useListMetrics();
  const width = Math.round(
    Math.min(MAX_CARD_WIDTH, contentWidth) * (cards.length > 1 ? CARD_WIDTH_RATIO : 1),
  );
  const mountedCards = useMountedCards(cards, { cardWidth: width, getKey: ({ id }) => id });
  if (cards.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.carouselTitle}>
        {title}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + SPACING.md}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.carousel}
      >
        {mountedCards.map((card) => (
          <Touchable
            key={card.id}
            aria-label={getLabel?.(card)}
            onPress={() => onPress(card)}
            style={[styles.card, { width }]}
          >
            {renderContent(card)}
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}
