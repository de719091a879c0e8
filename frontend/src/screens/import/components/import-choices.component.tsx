import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { useAppDispatch, useAppSelector } from '../../../shared/context/store.hooks';
import { pickerRequested } from '../../../shared/services/import/import.actions';
import { selectPendingPicker } from '../../../shared/services/import/import.slice';
import { useAppTheme } from '../../../shared/theme/theme';
import { useImportStyles } from '../import.styles';

const CHOICES = [
  { name: 'chooseFiles', icon: FilePlus, picker: 'files' },
  { name: 'chooseDirectory', icon: FolderOpen, picker: 'directory' },
  { name: 'sources', icon: Server, picker: undefined },
] as const;

interface ImportChoicesProps {
  /** One row of tiles, which leaves room for the queue. */
  isCompact?: boolean;
  onShowSources: () => void;
}

export function ImportChoices({
  isCompact = false,
  onShowSources,
}: ImportChoicesProps): ReactElement {
  const { t } = useTranslation('importing');
  const styles = useImportStyles();
  const { colors, sizes } = useAppTheme();
  const dispatch = useAppDispatch();
  const pendingPicker = useAppSelector(selectPendingPicker);

  const buttons = CHOICES.map(({ name, icon: Icon, picker }) => {
    const selectChoice = (): void =>
      picker ? void dispatch(pickerRequested(picker)) : onShowSources();
    const spinner =
      picker === pendingPicker ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : undefined;
    return isCompact ? (
      <Touchable key={name} style={styles.tile} onPress={selectChoice}>
        {spinner ?? <Icon size={sizes.icon} color={colors.accent} />}
        <AppText variant="captionBold" style={styles.centeredText}>
          {t(name)}
        </AppText>
      </Touchable>
    ) : (
      <ListRow
        key={name}
        icon={Icon}
        label={t(name)}
        description={t(`${name}Description`)}
        trailing={spinner}
        onPress={selectChoice}
      />
    );
  });
  if (isCompact) return <View style={styles.tiles}>{buttons}</View>;
  return (
    <>
      <AppText variant="detail" color="textSecondary" style={styles.introduction}>
        {t('introduction')}
      </AppText>
      {buttons}
    </>
  );
}
