export type Optional<Value> = Value | false | null | undefined;

/** Drops the elements that are empty or whose condition was false. */
export function compactList<Value>(values: Optional<Value>[]): Value[] {
  return values.filter((value): value is Value => Boolean(value));
}

export function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
