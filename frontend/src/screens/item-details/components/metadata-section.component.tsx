import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { SectionLabel } from '../../../shared/components/list-row/section-label.component';
import { SwitchRow } from '../../../shared/components/list-row/switch-row.component';
import type { Item } from '../../../shared/domain/item';
import { useAppTheme } from '../../../shared/theme/theme';
import { useMetadataControls } from '../item-details.hooks';

export function MetadataSection({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('itemDetails');
  const { colors } = useAppTheme();
  const { runningTask, refreshState, refreshMetadata, chooseCover, setLock } =
    useMetadataControls(item);
  const cover = item.metadata.coverHash;
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  return (
    <>
      <SectionLabel text={t('sections.metadata')} />
      <ListRow
        icon={ImageIcon}
        label={t('replaceCover')}
        description={cover?.value ? t(`origins.${cover.provenance}`) : t('generatedCover')}
        disabled={runningTask === 'cover'}
        trailing={runningTask === 'cover' ? spinner : undefined}
        onPress={chooseCover}
      />
      <ListRow
        icon={RefreshCw}
        label={t('refresh')}
        description={t(`refreshStates.${refreshState}`)}
        disabled={item.metadataLocked || runningTask === 'refresh'}
        trailing={runningTask === 'refresh' ? spinner : null}
        onPress={refreshMetadata}
      />
      <SwitchRow
        icon={Lock}
        label={t('lock')}
        description={t('lockHint')}
        value={item.metadataLocked}
        onValueChange={setLock}
      />
    </>
  );
}
