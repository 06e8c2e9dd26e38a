const numberFormat = new Intl.NumberFormat('en-GB');

/** "1,750" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 egg", "1,200 eggs" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Keeps each number on the same line as the word after it. */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}
