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
