import dayjs from 'dayjs';

export type LogRow<Item> =
  | { type: 'day'; key: string; timestamp: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Puts a heading before each local day of `items`, which are sorted by time. */
export function buildLogRows<Item extends { id: string }>(
  items: Item[],
  getTimestamp: (item: Item) => string,
) {
  const days = items.map((item) => dayjs(getTimestamp(item)).startOf('day').valueOf());

  return items.flatMap((item, index): LogRow<Item>[] => {
    const isFirst = days[index] !== days[index - 1];
    const isLast = days[index] !== days[index + 1];
    const itemRow: LogRow<Item> = { type: 'item', key: item.id, item, isFirst, isLast };
    if (!isFirst) return [itemRow];
    return [{ type: 'day', key: `day-${days[index]}`, timestamp: getTimestamp(item) }, itemRow];
  });
}
