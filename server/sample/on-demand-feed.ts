import type { GtfsSource } from '../feeds/gtfs/read-gtfs';
import { csvFiles } from './csv';
import { productRows, RIDER_CATEGORIES } from './fare-tables';
import { agencyRow, calendarRow } from './timetable-feed';

const SAME_DAY_NOTICE = 1;
const NOTICE_MIN = 60;
const DEMAND_RESPONSIVE_BUS = 715;
const [NOT_HERE, BY_BOOKING] = [1, 2];

/** Corners are longitude and latitude. */
const ZONES = [
  {
    id: 'north-east-fife',
    name: 'Neuk Link',
    phone: '0131 496 0120',
    hours: ['06:30:00', '22:30:00'],
    pence: 380,
    corners: [
      [-3.06, 56.17],
      [-2.8, 56.16],
      [-2.56, 56.27],
      [-2.78, 56.46],
      [-2.95, 56.445],
      [-3.27, 56.36],
      [-3.27, 56.27],
      [-3.08, 56.24],
    ],
  },
  {
    id: 'central-borders',
    name: 'Eildon Link',
    phone: '0131 496 0121',
    hours: ['07:00:00', '23:00:00'],
    pence: 350,
    corners: [
      [-2.92, 55.5],
      [-2.52, 55.46],
      [-2.4, 55.58],
      [-2.6, 55.74],
      [-2.92, 55.74],
    ],
  },
  {
    id: 'berwickshire',
    name: 'Merse Link',
    phone: '0131 496 0122',
    hours: ['07:00:00', '20:00:00'],
    pence: 350,
    corners: [
      [-2.52, 55.64],
      [-2.25, 55.64],
      [-2.08, 55.76],
      [-2.03, 55.82],
      [-2.12, 55.92],
      [-2.38, 55.95],
      [-2.55, 55.8],
    ],
  },
];

/** The sample's demand responsive transport, as a GTFS-Flex feed. */
export function sampleOnDemand(): GtfsSource {
  const tables = csvFiles({
    'agency.txt': ZONES.map((zone) => agencyRow(zone.id, zone)),
    'calendar.txt': [calendarRow('daily', () => true)],
    'routes.txt': ZONES.map(({ id, name }) => ({
      route_id: id,
      agency_id: id,
      route_long_name: name,
      route_type: DEMAND_RESPONSIVE_BUS,
      network_id: id,
    })),
    'trips.txt': ZONES.map(({ id }) => ({ trip_id: id, route_id: id, service_id: 'daily' })),
    'booking_rules.txt': ZONES.map(({ id, phone }) => ({
      booking_rule_id: id,
      booking_type: SAME_DAY_NOTICE,
      prior_notice_duration_min: NOTICE_MIN,
      phone_number: phone,
    })),
    'stop_times.txt': ZONES.flatMap(({ id, hours }) =>
      [1, 2].map((sequence) => ({
        trip_id: id,
        stop_sequence: sequence,
        location_id: id,
        start_pickup_drop_off_window: hours[0],
        end_pickup_drop_off_window: hours[1],
        pickup_type: sequence === 1 ? BY_BOOKING : NOT_HERE,
        drop_off_type: sequence === 1 ? NOT_HERE : BY_BOOKING,
        pickup_booking_rule_id: id,
        drop_off_booking_rule_id: id,
      })),
    ),
    'rider_categories.txt': RIDER_CATEGORIES,
    'fare_products.txt': ZONES.flatMap(({ id, pence }) => productRows(id, 'Single', pence)),
    'fare_leg_rules.txt': ZONES.map(({ id }) => ({ network_id: id, fare_product_id: id })),
  });
  const features = ZONES.map(({ id, corners }) => ({
    type: 'Feature',
    id,
    properties: {},
    geometry: { type: 'Polygon', coordinates: [[...corners, corners[0]]] },
  }));
  const locations = JSON.stringify({ type: 'FeatureCollection', features });
  return { id: 'sample-drt', takesNetworkTimeZone: true, files: { ...tables, 'locations.geojson': locations } };
}
