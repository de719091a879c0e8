import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import type { LibraryEntry } from '../../domain/library/library-query';
import { useAppTheme } from '../../theme/theme';
import { COVER_ASPECT_RATIO } from '../../theme/tokens';
import { ItemCover } from '../item-cover/item-cover.component';
import { STACK_DEPTH_RATIO, useItemCellStyles } from './item-cell.styles';

const SYNC_ICONS = { local: null, uploading: CloudUpload, synced: CloudCheck, error: CloudAlert };

interface EntryCoverProps {
  entry: LibraryEntry;
  width: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
}

/** A cover with its stack layers, sync state and check box. The cell's label describes them. */
export function EntryCover({ entry, width, isSelected }: EntryCoverProps): ReactElement {
  const styles = useItemCellStyles();
  const { colors, sizes } = useAppTheme();
  const { title, coverUri, firstAuthor, volumeCount } = entry;
  const isStack = volumeCount > 1;
  const depth = isStack ? Math.round(width * STACK_DEPTH_RATIO) : 0;
  const SyncIcon = SYNC_ICONS[entry.syncState];
  const hasSyncError = entry.syncState === 'error';
  return (
    <View style={[styles.stack, { width, height: Math.round(width / COVER_ASPECT_RATIO) }]}>
      {isStack &&
        [depth, depth / 2].map((left) => (
          <View
            key={left}
            style={[
              styles.stackLayer,
              {
                left,
                bottom: left / COVER_ASPECT_RATIO,
                width: width - depth,
                aspectRatio: COVER_ASPECT_RATIO,
              },
            ]}
          />
        ))}
      <ItemCover item={{ title, coverUri, authors: [firstAuthor] }} width={width - depth} />
      {isStack && (
        <View style={styles.countBadge}>
          <AppText variant="captionBold" color="textOnScrim">
            {volumeCount}
          </AppText>
        </View>
      )}
      {SyncIcon && (
        <View style={[styles.syncBadge, hasSyncError && styles.errorBadge]}>
          <SyncIcon
            size={sizes.iconSmall}
            color={hasSyncError ? colors.textOnAccent : colors.textOnScrim}
          />
        </View>
      )}
      {isSelected !== undefined && (
        <View style={[styles.checkBox, isSelected && styles.checkedBox]}>
          {isSelected && (
            <Check size={sizes.iconSmall} strokeWidth={3} color={colors.textOnAccent} />
          )}
        </View>
      )}
    </View>
  );
}
