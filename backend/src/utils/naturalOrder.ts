const collator = new Intl.Collator('en', { numeric: true });

/** Orders by floor, then by number in natural order: 9, 9A, 10. */
export function compareRooms<Room extends { floor: number; number: string }>(
  left: Room,
  right: Room,
): number {
  return left.floor - right.floor || collator.compare(left.number, right.number);
}

export function compareNames(left: { name: string }, right: { name: string }): number {
  return collator.compare(left.name, right.name);
}
