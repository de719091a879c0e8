import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headphones from 'lucide-react-native/icons/headphones';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import {
  Touchable,
  type TouchableProps,
} from '../../../shared/components/touchable/touchable.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { setReadStatus } from '../../../shared/database/repositories/progress.repository';
import type { Item } from '../../../shared/domain/item';
import { isListenable } from '../../../shared/domain/speech/listenable';
import { useAppTheme } from '../../../shared/theme/theme';
import { AddToCollectionSheet } from '../../../shared/widgets/add-to-collection/add-to-collection.sheet';
import { useItemDetailsStyles } from '../item-details.styles';

function ActionTile({
  icon: Icon,
  label,
  ...touchableProps
}: TouchableProps & { icon: LucideIcon; label: string }): ReactElement {
  const styles = useItemDetailsStyles();
  const { colors, sizes } = useAppTheme();
  return (
    <Touchable {...touchableProps} style={styles.actionTile}>
      <Icon size={sizes.icon} color={colors.text} />
      <AppText variant="caption" style={styles.centeredText}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ItemActions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('itemDetails');
  const navigation = useNavigation();
  const styles = useItemDetailsStyles();
  const writeDatabase = useDatabaseWrite();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const itemId = item.id;
  const canListen = isListenable(item);
  const nextStatus = item.readStatus === 'finished' ? 'unread' : 'finished';
  return (
    <View style={styles.actions}>
      <Button
        icon={BookOpen}
        label={t(`open.${item.readStatus}`)}
        onPress={() => navigation.navigate('Reader', { itemId })}
      />
      <View style={styles.actionRow}>
        <ActionTile
          icon={Headphones}
          label={t('listen')}
          disabled={!canListen}
          onPress={() => navigation.navigate('Listen', { itemId })}
        />
        <ActionTile
          icon={nextStatus === 'finished' ? CircleCheck : RotateCcw}
          label={t(`markAs.${nextStatus}`)}
          onPress={() =>
            writeDatabase((context) => setReadStatus(context, { itemId, status: nextStatus }))
          }
        />
        <ActionTile
          icon={ListPlus}
          label={t('addToCollection')}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      {!canListen && (
        <AppText variant="caption" color="textSecondary">
          {t('listenUnavailable')}
        </AppText>
      )}
      <AddToCollectionSheet
        isVisible={isSheetVisible}
        itemIds={[itemId]}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
