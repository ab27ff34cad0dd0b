/** What the licences of the bundled boundaries and places ask to be shown. */
export const REGION_CREDITS = [
  'Boundaries and coast: Office for National Statistics, under the Open Government Licence v3.0. ' +
    'Contains OS data © Crown copyright and database right 2016. Made with Natural Earth.',
  'Towns: GeoNames (CC BY 4.0). Stations: davwheat/uk-railway-stations, from Trainline EU and its sources (ODbL).',
];
