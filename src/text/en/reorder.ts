export const reorder = {
  handle: 'Reorder {{name}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: 'Moved to position {{position}}',
} as const;
