import type { Rule } from '@endleaf/contracts/collection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { useCollectionCellStyles } from './collection-cells.styles';
import { describeRule } from './collection-text';

export function RuleChips({ rules }: { rules: readonly Rule[] }): ReactElement {
  const { t } = useTranslation(['collections', 'library']);
  const styles = useCollectionCellStyles();
  return (
    <View style={styles.rules}>
      {rules.map((rule, index) => (
        <View key={index} style={styles.rule}>
          <AppText variant="caption" numberOfLines={1}>
            {describeRule(t, rule)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
