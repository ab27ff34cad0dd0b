export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  unavailable: 'The map can’t be drawn here. Everything works without it.',
  shortAreaNames: { S12000036: 'Edinburgh', S12000005: 'Clacks' },
} as const;
