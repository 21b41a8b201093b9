type BatchHandlers<Item> = {
  /** Processes all of `items` or none. */
  sendItems: (items: Item[]) => Promise<void>;
  /** Whether a single item can have caused `error`. Any other error is rethrown. */
  isItemError: (error: unknown) => boolean;
  handleFailedItem: (item: Item) => Promise<void> | void;
};

/** Sends `items`, halving a batch that fails, so that one bad item blocks no other. */
export async function bisectBatch<Item>(
  items: Item[],
  handlers: BatchHandlers<Item>,
): Promise<void> {
  const [firstItem] = items;
  if (firstItem === undefined) {
    return;
  }
  try {
    await handlers.sendItems(items);
  } catch (error) {
    if (!handlers.isItemError(error)) {
      throw error;
    }
    if (items.length === 1) {
      return handlers.handleFailedItem(firstItem);
    }
    const middleIndex = Math.floor(items.length / 2);
    await bisectBatch(items.slice(0, middleIndex), handlers);
    await bisectBatch(items.slice(middleIndex), handlers);
  }
}
