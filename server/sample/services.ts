import { type ServiceSettings, serviceSettingsSchema } from '../model/services';
import { BUS_STOPS, type Place } from './places';

const NIGHT = { from: '22:00', to: '06:00', extraPercent: 25 };
const CITY_TARIFF = { basePence: 360, perKmPence: 135, perMinutePence: 10, minimumPence: 500, night: NIGHT };
const COUNTRY_TARIFF = { basePence: 320, perKmPence: 150, minimumPence: 450, night: NIGHT };

const TAXIS = [
  {
    id: 'castle-cabs',
    name: 'Castle Cabs',
    areas: ['City of Edinburgh'],
    seats: 6,
    wheelchair: true,
    tariff: CITY_TARIFF,
  },
  { id: 'esk-cars', name: 'Esk Cars', areas: ['East Lothian', 'Midlothian'], seats: 6, tariff: COUNTRY_TARIFF },
  { id: 'canal-cars', name: 'Canal Cars', areas: ['West Lothian', 'Falkirk'], seats: 6, tariff: COUNTRY_TARIFF },
  { id: 'lomond-taxis', name: 'Lomond Taxis', areas: ['Fife'], seats: 6, tariff: COUNTRY_TARIFF },
  {
    id: 'reiver-taxis',
    name: 'Reiver Taxis',
    areas: ['Scottish Borders'],
    seats: 4,
    wheelchair: false,
    tariff: COUNTRY_TARIFF,
  },
  {
    id: 'reiver-minibuses',
    name: 'Reiver Minibuses',
    areas: ['Scottish Borders'],
    seats: 8,
    wheelchair: true,
    tariff: { ...COUNTRY_TARIFF, basePence: 480, perKmPence: 200 },
  },
  { id: 'hillfoots-cabs', name: 'Hillfoots Cabs', areas: ['Clackmannanshire'], seats: 6, tariff: null },
  // Dearer than Lomond Taxis, so it is the next firm when that one declines.
  { id: 'neuk-cars', name: 'Neuk Cars', areas: ['Fife'], seats: 4, tariff: { ...COUNTRY_TARIFF, basePence: 420 } },
];

/** A reserved name that no request can reach: `SampleHireFeeds` answers for it. */
export const HIRE_FEED_PREFIX = 'https://sample.invalid/';

const HIRE = [
  { id: 'firth-wheels', name: 'Firth Wheels', mode: 'bike_hire', tariff: { perMinutePence: 11 } },
  { id: 'firth-car-club', name: 'Firth Car Club', mode: 'car_club', tariff: { perHourPence: 760, perKmPence: 16 } },
];

const PARK_AND_RIDE: Place[] = [...BUS_STOPS.values()].filter(({ name }) =>
  /Park and Ride|Tweedbank Station|Leuchars Station/.test(name),
);

const DAYTIME = { from: '08:30', to: '18:30' };

/** Edinburgh's centre, and the controlled streets around it. Corners are latitude and longitude. */
const PARKING_ZONES = [
  {
    name: 'Edinburgh city centre',
    tariff: { perHourPence: 600, dayPence: 2800, hours: DAYTIME },
    corners: [
      [55.9455, -3.222],
      [55.956, -3.215],
      [55.9605, -3.196],
      [55.959, -3.176],
      [55.949, -3.172],
      [55.9415, -3.184],
      [55.941, -3.207],
    ],
  },
  {
    name: 'Inner Edinburgh',
    tariff: { perHourPence: 300, dayPence: 1500, hours: DAYTIME },
    corners: [
      [55.937, -3.243],
      [55.955, -3.235],
      [55.969, -3.21],
      [55.979, -3.175],
      [55.968, -3.155],
      [55.952, -3.158],
      [55.931, -3.168],
      [55.926, -3.212],
    ],
  },
].map(({ corners, ...zone }) => ({ ...zone, outline: corners.map(([lat, lon]) => ({ lat, lon })) }));

/** The sample's services without a timetable, as a network file would give them. */
export const SAMPLE_SERVICES: ServiceSettings = serviceSettingsSchema.parse({
  taxis: TAXIS.map((taxi, i) => ({ ...taxi, id: `sample:${taxi.id}`, phone: `0131 496 013${i}` })),
  hire: HIRE.map((scheme, i) => ({
    ...scheme,
    id: `sample:${scheme.id}`,
    phone: `0131 496 014${i}`,
    gbfs: `${HIRE_FEED_PREFIX}${scheme.mode}/gbfs.json`,
  })),
  parkAndRide: PARK_AND_RIDE.map(({ name, lat, lon }) => ({
    name: name.replace(/Station$/, 'Park and Ride'),
    lat,
    lon,
    tariff: { dayPence: 0 },
  })),
  parkingZones: PARKING_ZONES,
});
