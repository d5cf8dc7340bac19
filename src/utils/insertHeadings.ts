/** Puts a heading before each run of `items` that share it, for a flat list with sections. */
export function insertHeadings<Item extends object>(
  items: Item[],
  getHeading: (item: Item, index: number) => string,
): (string | Item)[] {
  let previousHeading: string | undefined;
  return items.flatMap((item, index) => {
    const heading = getHeading(item, index);
    const isNewSection = heading !== previousHeading;
    previousHeading = heading;
    return isNewSection ? [heading, item] : [item];
  });
}
