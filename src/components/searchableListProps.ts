/** For a FlashList below a search field. */
export const SEARCHABLE_LIST_PROPS = {
  // By default the list scrolls to follow its first visible row when a search changes the rows.
  maintainVisibleContentPosition: { disabled: true },
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;
