/** Room for 32 drops into one gap before the list must be renumbered. */
export const POSITION_GAP = 2 ** 32;

interface Positioned {
  id: string;
  position: number;
}

export function byPosition(first: Positioned, second: Positioned): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

/** Spreads the items out evenly, in the order given. */
export function renumber<Item extends Positioned>(items: Item[]): Item[] {
  return items.map((item, index) => {
    const position = (index + 1) * POSITION_GAP;
    return item.position === position ? item : { ...item, position };
  });
}

/** Puts items in at an index. The others keep their positions unless the gap is used up. */
export function insertAt<Item extends Positioned>(
  list: Item[],
  index: number,
  items: Item[],
): Item[] {
  const room = (items.length + 1) * POSITION_GAP;
  const next = list[index]?.position;
  const low = list[index - 1]?.position ?? (next ?? room) - room;
  const high = next ?? low + room;
  const step = Math.floor((high - low) / (items.length + 1));

  const placed = items.map((item, offset) => ({ ...item, position: low + (offset + 1) * step }));
  const joined = [...list.slice(0, index), ...placed, ...list.slice(index)];
  const fits = step >= 1 && Number.isSafeInteger(low) && Number.isSafeInteger(high);
  return fits ? joined : renumber(joined);
}
