/** Maps every key path in `translations` to the sorted placeholders of its text. */
export function listPlaceholders(translations, prefix = '') {
  const entries = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, (value.match(/{{\w+}}/g) ?? []).sort()]]
      : Object.entries(listPlaceholders(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}
