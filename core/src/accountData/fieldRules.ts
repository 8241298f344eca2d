import { DATA_ITEMS, type DataCategory, type DataItemId } from './items';

/**
 * Classifies a stored value, or each element of an array: an item id for a primitive, a map for an
 * object, and null for anything that is not user data. The key `*` covers every unnamed field.
 */
export type FieldRule = DataItemId | null | { readonly [fieldName: string]: FieldRule };

export function assignFields<Name extends string>(
  itemId: DataItemId,
  ...fieldNames: Name[]
): Record<Name, DataItemId> {
  return Object.fromEntries(fieldNames.map((name) => [name, itemId])) as Record<Name, DataItemId>;
}

export function listRuleItems(rule: FieldRule): DataItemId[] {
  if (rule === null) return [];
  return typeof rule === 'string' ? [rule] : Object.values(rule).flatMap(listRuleItems);
}

/** Returns the part of `value` that belongs to `category`, or undefined when `rule` has none. */
export function selectCategoryFields(
  rule: FieldRule,
  value: unknown,
  category: DataCategory,
): unknown {
  return createCategorySelector(rule, category)(value);
}

/** Resolves the rules once, because an array can hold 30,000 strokes. */
function createCategorySelector(
  rule: FieldRule,
  category: DataCategory,
): (value: unknown) => unknown {
  if (rule === null || !listRuleItems(rule).some((id) => DATA_ITEMS[id].category === category))
    return () => undefined;
  if (typeof rule === 'string') return (value) => value;
  const selectors = new Map(
    Object.entries(rule).map(([name, fieldRule]) => [
      name,
      createCategorySelector(fieldRule, category),
    ]),
  );
  return function selectFields(value): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return value.map(selectFields);
    const selected: Record<string, unknown> = {};
    for (const [name, field] of Object.entries(value)) {
      const selectedField = (selectors.get(name) ?? selectors.get('*'))?.(field);
      if (selectedField !== undefined) selected[name] = selectedField;
    }
    return selected;
  };
}
