export const REMOVAL_ICONS = {
  cancel: 'circle-x',
  stop: 'circle-stop',
  delete: 'trash-2',
} as const;
