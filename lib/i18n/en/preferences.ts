export const preferences = {
  title: 'Walking and access',
  chip: 'Preferences',
  spoken: '{{label}}. Change walking and access',
  stepFree: 'Step-free',
  stepFreeDetail:
    'Avoids steps, and stops and vehicles that are known not to take a wheelchair. Leaves out cycling. Where access is not known, we say so.',
  maxWalkMin: 'Longest walk, in minutes',
  usual: 'Usual',
  usualDetail: 'Usually up to {{count}}, and with no limit when you only walk or cycle.',
  walkSpeed: 'Pace',
  speeds: { slow: 'Slow', normal: 'Average', fast: 'Fast' },
  extraChangeMin: 'Extra minutes to change',
  none: 'None',
  brief: {
    stepFree: 'step-free',
    maxWalkMin: 'walks up to {{count}} min',
    slow: 'slow pace',
    fast: 'fast pace',
    extraChangeMin: '+{{count}} min to change',
  },
  offer: { message: 'Your account lists a wheelchair. Plan step-free journeys?', yes: 'Turn on', no: 'No thanks' },
} as const;
