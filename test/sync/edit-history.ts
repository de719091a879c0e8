const USER_FIELDS_BY_TABLE = {
  annotations: { keyColumns: ['id'], fields: ['noteText', 'colour', 'deleted'] },
  bookmarks: { keyColumns: ['id'], fields: ['locator', 'deleted'] },
  collections: { keyColumns: ['id'], fields: ['name', 'deleted'] },
  collectionMemberships: { keyColumns: ['collectionId', 'itemId'], fields: ['deleted'] },
  facetOverrides: { keyColumns: ['facet', 'key'], fields: ['replacementLabel', 'isHidden'] },
  readingPositions: { keyColumns: ['itemId'], fields: ['locator'] },
  readStatuses: { keyColumns: ['itemId'], fields: ['status'] },
};

/** Fields whose values recur, so that a value does not identify the edit that wrote it. */
const RECURRING_VALUE_PATTERN = /(colour|status|isHidden|Memberships.*deleted)$/;
const FINAL_DELETION_PATTERN = /^(annotations|bookmarks|collections|imports) /;

/** Returns every value that a user can set, by `<table> <key> <field>`. It uses none of the merge rules. */
export async function readUserFields(db) {
  const values = new Map();
  for (const [table, { keyColumns, fields }] of Object.entries(USER_FIELDS_BY_TABLE)) {
    for (const row of await db.selectFrom(table).selectAll().execute())
      for (const field of fields)
        values.set(`${table} ${keyColumns.map((column) => row[column])} ${field}`, row[field]);
  }
  for (const { id, record } of await db.selectFrom('items').selectAll().execute()) {
    const { metadata, importIds, deletedImportIds } = JSON.parse(record);
    for (const [field, { value, provenance }] of Object.entries(metadata))
      if (provenance === 'user') values.set(`items ${id} ${field}`, String(value));
    for (const importId of importIds)
      values.set(`imports ${id},${importId} deleted`, Number(deletedImportIds.includes(importId)));
  }
  return values;
}

/** Tracks, for each field, the values that a user wrote and that no user has seen and replaced. */
export class EditHistory {
  unreplacedValues = new Map();

  recordAction(fieldsBefore, fieldsAfter) {
    for (const [name, value] of fieldsAfter) {
      const isUntouchedDefault =
        name.startsWith('facetOverrides') && !fieldsBefore.has(name) && !value;
      if (fieldsBefore.get(name) === value || isUntouchedDefault) continue;
      const values = this.unreplacedValues.get(name) ?? new Set();
      if (!RECURRING_VALUE_PATTERN.test(name) && fieldsBefore.get(name) !== '')
        values.delete(fieldsBefore.get(name));
      this.unreplacedValues.set(name, values.add(value));
    }
  }

  isDeletedByUser(name) {
    return (
      FINAL_DELETION_PATTERN.test(name) &&
      this.unreplacedValues.get(name.replace(/\w+$/, 'deleted')).has(1)
    );
  }

  /** Of concurrent edits to one field, any may win. Nothing else may be missing, and nothing deleted may return. */
  listViolations(finalFields) {
    return [...this.unreplacedValues].flatMap(([name, values]) => {
      const actual = finalFields.get(name);
      const isValid = this.isDeletedByUser(name)
        ? !name.endsWith('deleted') || actual === 1
        : values.has(actual);
      return isValid ? [] : [{ name, actual, expected: [...values] }];
    });
  }

  listImportedItemIds() {
    return [...this.unreplacedValues.keys()]
      .filter((name) => name.startsWith('imports') && !this.isDeletedByUser(name))
      .map((name) => name.split(/[ ,]/)[1]);
  }
}
