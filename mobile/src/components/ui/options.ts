export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** A second line in an OptionSheet. */
  description?: string;
}

export interface ChoiceProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Removes case, accents and separators, so that "new york" matches "America/New_York". */
function normalizeSearchTerm(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f\s_-]/g, '');
}

export function matchesSearchTerm(texts: readonly string[], searchTerm: string): boolean {
  const normalizedTerm = normalizeSearchTerm(searchTerm);
  return texts.some((text) => normalizeSearchTerm(text).includes(normalizedTerm));
}

export function filterOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  searchTerm: string,
): Option<Value>[] {
  return options.filter(({ label, description = '' }) =>
    matchesSearchTerm([label, description], searchTerm),
  );
}
