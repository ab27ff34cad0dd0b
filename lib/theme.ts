import type { Mode } from './domain/mode';

const lightColors = {
  ground: '#F4F5F3',
  surface: '#FFFFFF',
  sunken: '#E8EBEA',
  tint: '#E6F1F0',
  ink: '#14212B',
  muted: '#55616B',
  /** Hairlines that only decorate. */
  line: '#DADFDF',
  /** The edges of controls, which need a contrast of 3. */
  outline: '#7B868E',
  brand: '#0B5563',
  onBrand: '#FFFFFF',
  onMode: '#FFFFFF',
  warning: '#8A4B00',
  warningTint: '#FDEBCB',
  danger: '#B3261E',
  dangerTint: '#FCE9E7',
  success: '#22662A',
  successTint: '#E3F2E2',
  scrim: 'rgba(14, 22, 28, 0.55)',
  position: '#1A6BF0',
  mapSea: '#CFE3EC',
  mapLand: '#E3E4DE',
  mapRegion: '#FCFBF6',
  mapBorder: '#4F8790',
  /** The ground between streets. */
  mapBlock: '#ECEBE3',
  mapStreet: '#FFFFFF',
  mapStreetEdge: '#CFCEC3',
  /** Compared routes, in order. */
  routeA: '#0B6E82',
  routeB: '#B4470B',
  routeC: '#4B2A8C',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  dark: boolean;
  colors: Record<ColorName, string>;
  modes: Record<Mode, string>;
}

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  modes: {
    bus: '#B3261E',
    rail: '#1F4FB8',
    taxi: '#8A5A00',
    drt: '#8E2C8A',
    car: '#37474F',
    bike_hire: '#00727A',
    car_club: '#5B3FC4',
    cycle: '#2E7031',
    walk: '#667079',
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ground: '#0E161C',
    surface: '#18232B',
    sunken: '#26343E',
    tint: '#16343A',
    ink: '#EDF1F2',
    muted: '#A7B3BB',
    line: '#2E3D47',
    outline: '#7D8B95',
    brand: '#7CCBD6',
    onBrand: '#06262C',
    onMode: '#0E161C',
    warning: '#F2BB6B',
    warningTint: '#3A2A10',
    danger: '#FF9C94',
    dangerTint: '#401C19',
    success: '#8CD08F',
    successTint: '#17321B',
    scrim: 'rgba(0, 0, 0, 0.7)',
    position: '#6FA4FF',
    mapSea: '#0D2C40',
    mapLand: '#1A2126',
    mapRegion: '#2B3942',
    mapBorder: '#5E98A1',
    mapBlock: '#1F2A31',
    mapStreet: '#35444E',
    mapStreetEdge: '#465660',
    routeA: '#4FB6C6',
    routeB: '#FFAB70',
    routeC: '#D9C8FF',
  },
  modes: {
    bus: '#FF8F86',
    rail: '#93B4FF',
    taxi: '#E8B85C',
    drt: '#E79BE3',
    car: '#B9C7CE',
    bike_hire: '#5FD0D8',
    car_club: '#BBA9FF',
    cycle: '#8CD08F',
    walk: '#9BA6AE',
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

/** The least size of anything that can be tapped, in points. */
export const TARGET = 44;
/** A second tap this soon is part of the first. */
export const DOUBLE_TAP_MS = 400;

export const fonts = { regular: 'AtkinsonHyperlegibleNext-Regular', bold: 'AtkinsonHyperlegibleNext-Bold' } as const;

export const typeScale = {
  title: { size: 20, leading: 26, bold: true },
  heading: { size: 18, leading: 24, bold: true },
  body: { size: 16, leading: 22, bold: false },
  label: { size: 14, leading: 19, bold: false },
  caption: { size: 13, leading: 18, bold: false },
} as const;
export type TextVariant = keyof typeof typeScale;
