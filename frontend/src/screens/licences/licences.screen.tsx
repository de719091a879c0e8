import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import licences from '../../../generated/licences.json';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { ListRow } from '../../shared/components/list-row/list-row.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { SPACING } from '../../shared/theme/tokens';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <ScreenLayout title={t('licences')} onBack={navigation.goBack} isScrollable>
      {licences.map(({ name, licence, text }) => (
        <Fragment key={name}>
          <ListRow
            label={name}
            value={licence}
            aria-expanded={name === expandedName}
            trailing={null}
            onPress={() => setExpandedName(name === expandedName ? null : name)}
          />
          {name === expandedName && (
            <AppText
              variant="caption"
              color="textSecondary"
              selectable
              style={{ paddingVertical: SPACING.md }}
            >
              {text}
            </AppText>
          )}
        </Fragment>
      ))}
    </ScreenLayout>
  );
}
