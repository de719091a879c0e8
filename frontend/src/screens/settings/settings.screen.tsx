import { useIsFocused, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import packageManifest from '../../../package.json';
import { OptionChips } from '../../shared/components/chip/option-chips.component';
import { ListRow } from '../../shared/components/list-row/list-row.component';
import { SectionLabel } from '../../shared/components/list-row/section-label.component';
import { SwitchRow } from '../../shared/components/list-row/switch-row.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { useLegalLinks } from '../../shared/context/legal-links.hooks';
import { usePreferences } from '../../shared/context/preferences.hooks';
import { formatBytes } from '../../shared/domain/text/format-bytes';
import {
  generalPreferences,
  THEME_CHOICES,
} from '../../shared/services/preferences/general.preferences';
import { useGetStorageUsageQuery } from '../../shared/services/storage/storage.api';
import { useAnnotationExport } from '../../shared/widgets/annotation-export/annotation-export.hooks';
import { AccountSection } from './components/account-section.component';
import { EraseDataRow } from './components/erase-data-row.component';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { values, changeValues } = usePreferences(generalPreferences);
  const { data: usage } = useGetStorageUsageQuery(undefined, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: true,
  });
  const legalLinks = useLegalLinks();
  const { isExporting, shareExport } = useAnnotationExport();
  return (
    <ScreenLayout title={t('common:tabs.settings')} isScrollable>
      <AccountSection />

      <SectionLabel text={t('sections.theme')} />
      <OptionChips
        label={t('sections.theme')}
        options={THEME_CHOICES}
        value={values.theme}
        getOptionLabel={(theme) => t(`themes.${theme}`)}
        onChange={(theme) => changeValues({ theme })}
      />

      <SectionLabel text={t('sections.library')} />
      <ListRow
        icon={BookOpen}
        label={t('readingDefaults')}
        onPress={() => navigation.navigate('ReadingDefaults')}
      />
      <ListRow
        icon={Server}
        label={t('sources')}
        description={t('sourcesDescription')}
        onPress={() => navigation.navigate('Sources')}
      />
      <SwitchRow
        icon={Layers}
        label={t('organizing')}
        description={t('organizingDescription')}
        value={values.isOrganizingEnabled}
        onValueChange={(isOrganizingEnabled) => changeValues({ isOrganizingEnabled })}
      />

      <SectionLabel text={t('sections.data')} />
      <ListRow
        icon={HardDrive}
        label={t('storage')}
        value={usage && formatBytes(usage.usedBytes)}
        description={
          usage &&
          t('storageDescription', { count: usage.fileCount, free: formatBytes(usage.freeBytes) })
        }
      />
      <ListRow
        icon={Share}
        label={t('export')}
        description={t('exportDescription')}
        disabled={isExporting}
        onPress={() => void shareExport()}
      />
      <EraseDataRow />

      <SectionLabel text={t('sections.about')} />
      {legalLinks.map((link) => (
        <ListRow key={link.label} icon={FileText} {...link} />
      ))}
      <ListRow icon={Scale} label={t('licences')} onPress={() => navigation.navigate('Licences')} />
      <ListRow icon={Info} label={t('version')} value={packageManifest.version} />
    </ScreenLayout>
  );
}
