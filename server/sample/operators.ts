export interface TimetableOperator {
  name: string;
  phone: string;
  /** GTFS `route_type`. */
  routeType: number;
  /** Over the first two kilometres after each call, and then beyond them. */
  kmh: [starting: number, cruising: number];
  /** An adult single. Children pay half. */
  single: { basePence: number; pencePerKm: number };
  dayTicketPence?: number;
  /** Operators that share a network accept each other's tickets. */
  network?: string;
}

const TRAM = 0;
export const TRAIN = 2;
const BUS = 3;
const COACH = 200;

const CITY_FARES = { single: { basePence: 240, pencePerKm: 0 }, dayTicketPence: 600, network: 'city' };
const COUNTRY_BUS = {
  routeType: BUS,
  kmh: [20, 52],
  single: { basePence: 170, pencePerKm: 8 },
} satisfies Partial<TimetableOperator>;

export const OPERATORS = {
  rail: {
    name: 'Saltire Rail',
    phone: '0131 496 0100',
    routeType: TRAIN,
    kmh: [42, 88],
    single: { basePence: 130, pencePerKm: 24 },
  },
  intercity: {
    name: 'Border Intercity',
    phone: '0131 496 0101',
    routeType: TRAIN,
    kmh: [35, 140],
    single: { basePence: 450, pencePerKm: 22 },
  },
  tram: { name: 'Capital Trams', phone: '0131 496 0102', routeType: TRAM, kmh: [21, 45], ...CITY_FARES },
  city: { name: 'Auld Reekie Buses', phone: '0131 496 0103', routeType: BUS, kmh: [16, 32], ...CITY_FARES },
  airport: {
    name: 'Runway Express',
    phone: '0131 496 0104',
    routeType: BUS,
    kmh: [19, 40],
    single: { basePence: 550, pencePerKm: 0 },
  },
  night: {
    name: 'Auld Reekie Night Buses',
    phone: '0131 496 0105',
    routeType: BUS,
    kmh: [27, 42],
    single: { basePence: 350, pencePerKm: 0 },
  },
  borders: { name: 'Tweed Valley Buses', phone: '0131 496 0106', ...COUNTRY_BUS, dayTicketPence: 1050 },
  east: { name: 'Lammermuir Buses', phone: '0131 496 0107', ...COUNTRY_BUS, dayTicketPence: 900 },
  west: { name: 'Almond and Avon Buses', phone: '0131 496 0108', ...COUNTRY_BUS, dayTicketPence: 900 },
  fife: { name: 'Kingdom Buses', phone: '0131 496 0109', ...COUNTRY_BUS, dayTicketPence: 1100 },
  coach: {
    name: 'Thistle Coaches',
    phone: '0131 496 0110',
    routeType: COACH,
    kmh: [19, 75],
    single: { basePence: 280, pencePerKm: 8 },
  },
} satisfies Record<string, TimetableOperator>;

export type OperatorKey = keyof typeof OPERATORS;
