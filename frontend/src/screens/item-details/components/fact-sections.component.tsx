import type { MetadataField } from '@endleaf/contracts/metadata';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { SectionLabel } from '../../../shared/components/list-row/section-label.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import type { Item } from '../../../shared/domain/item';
import { formatLanguage } from '../../../shared/domain/text/format-language';
import { useItemDetailsStyles } from '../item-details.styles';

const DATE_FORMAT = 'd MMMM yyyy';
const EDITABLE_FIELDS = [
  'title',
  'authors',
  'series',
  'seriesIndex',
  'genres',
  'tags',
  'kind',
  'description',
] as const;
const READ_ONLY_FIELDS = ['isbn', 'language'] as const;

type DisplayedField = (typeof EDITABLE_FIELDS | typeof READ_ONLY_FIELDS)[number];

interface FactRowProps {
  label: string;
  value: string;
  origin?: string;
  maxLineCount?: number;
  onPress?: () => void;
}

function FactRow({ label, value, origin, maxLineCount, onPress }: FactRowProps): ReactElement {
  const { t } = useTranslation('itemDetails');
  const styles = useItemDetailsStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.fact}>
      <View style={styles.factCaptions}>
        <AppText variant="captionBold" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {origin}
        </AppText>
      </View>
      <AppText
        selectable={!onPress}
        numberOfLines={maxLineCount}
        color={value ? 'text' : 'textSecondary'}
      >
        {value || t('notSet')}
      </AppText>
    </Container>
  );
}

/** Each metadata field, with where its value came from. */
export function FieldSection({
  item,
  onEdit,
}: {
  item: Item;
  onEdit: (field: MetadataField) => void;
}): ReactElement {
  const { t } = useTranslation(['itemDetails', 'library']);

  function formatValue(field: DisplayedField): string {
    if (field === 'kind') return t(`library:kinds.${item.kind}`);
    const text = [item[field] ?? []].flat().join(', ');
    return field === 'language' ? formatLanguage(text) : text;
  }

  function describeField(field: DisplayedField): FactRowProps {
    const origin = field in item.inferredValues ? 'library' : item.metadata[field]?.provenance;
    return {
      label: t(`fields.${field}`),
      value: formatValue(field),
      origin: origin && t(`origins.${origin}`),
      maxLineCount: field === 'description' ? 1 : undefined,
    };
  }

  return (
    <>
      <SectionLabel text={t('sections.fields')} />
      {EDITABLE_FIELDS.filter((field) => field !== 'seriesIndex' || item.series !== null).map(
        (field) => (
          <FactRow key={field} {...describeField(field)} onPress={() => onEdit(field)} />
        ),
      )}
      {READ_ONLY_FIELDS.filter((field) => item[field]).map((field) => (
        <FactRow key={field} {...describeField(field)} />
      ))}
    </>
  );
}

export function FileSection({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('itemDetails');
  return (
    <>
      <SectionLabel text={t('sections.file')} />
      <FactRow label={t('fileName')} value={item.originalFileName} />
      <FactRow label={t('addedAt')} value={format(item.addedAt, DATE_FORMAT)} />
      {item.lastOpenedAt !== null && (
        <FactRow label={t('lastOpenedAt')} value={format(item.lastOpenedAt, DATE_FORMAT)} />
      )}
      <FactRow label={t('sync')} value={t(`syncStates.${item.syncState}`)} />
    </>
  );
}
