export const SAMPLE_CREDITS = [
  'Sample timetables, fares and operators are invented.',
  'Sample stop positions: GeoNames (CC BY 4.0) and uk-railway-stations (ODbL).',
];
