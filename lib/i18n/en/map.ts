export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  unavailable: 'The map can’t be drawn here. Everything works without it.',
  vehicle: {
    title: 'Where it is',
    rail: 'Rail',
    mapLabel: 'Map of your journey, with {{services}}',
    seen: '{{service}}: position from {{age}}',
    sample: '{{service}}: sample position, from {{age}}',
    justNow: 'under a minute ago',
    minutesAgo: '{{minutes}} min ago',
    full: '{{service}} is reported full',
    show: 'Show on map',
    showNamed: 'Show on map: {{service}}',
  },
  shortAreaNames: { S12000036: 'Edinburgh', S12000005: 'Clacks' },
} as const;
