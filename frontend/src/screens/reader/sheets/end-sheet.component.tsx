import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { useActionAfterHide } from '../../../shared/components/modal/modal.hooks';
import { useGetNextInSeriesQuery } from '../../../shared/services/items/items.api';
import { ItemCover } from '../../../shared/widgets/item-cover/item-cover.component';
import type { ReaderSheetProps } from './sheet.types';
import { useSheetStyles } from './sheets.styles';

const COVER_WIDTH = 72;

export function EndSheet({ session, isVisible, onClose }: ReaderSheetProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useSheetStyles();
  const navigation = useNavigation();
  const { closeThenRun, runPendingAction } = useActionAfterHide(onClose);
  const { title, seriesKey, seriesIndex } = session.item;
  const { data: nextItem } = useGetNextInSeriesQuery({ seriesKey, seriesIndex });
  return (
    <BottomSheet
      title={t('end.title')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runPendingAction}
    >
      <View style={styles.stack}>
        <AppText color="textSecondary">{t('end.message', { title })}</AppText>
        {nextItem && (
          <>
            <View style={styles.nextItem}>
              <ItemCover item={nextItem} width={COVER_WIDTH} />
              <View style={styles.rowContent}>
                <AppText variant="caption" color="textSecondary">
                  {t('end.nextInSeries', { series: nextItem.series ?? '' })}
                </AppText>
                <AppText variant="heading" numberOfLines={3}>
                  {nextItem.title}
                </AppText>
              </View>
            </View>
            <Button
              label={t('end.readNext')}
              onPress={() =>
                closeThenRun(() =>
                  navigation.dispatch(StackActions.replace('Reader', { itemId: nextItem.id })),
                )
              }
            />
          </>
        )}
        <Button
          variant={nextItem ? 'secondary' : 'primary'}
          label={t('backToLibrary')}
          onPress={() => closeThenRun(() => navigation.dispatch(StackActions.popToTop()))}
        />
      </View>
    </BottomSheet>
  );
}
