import { z } from 'zod';

/** The eight areas of the region, by their current ONS codes. */
export const COUNCIL_AREAS = [
  { code: 'S12000036', name: 'City of Edinburgh' },
  { code: 'S12000005', name: 'Clackmannanshire' },
  { code: 'S12000010', name: 'East Lothian' },
  { code: 'S12000014', name: 'Falkirk' },
  { code: 'S12000047', name: 'Fife' },
  { code: 'S12000019', name: 'Midlothian' },
  { code: 'S12000026', name: 'Scottish Borders' },
  { code: 'S12000040', name: 'West Lothian' },
] as const;

export const areaCodeSchema = z.enum(COUNCIL_AREAS.map((area) => area.code));
export type AreaCode = z.infer<typeof areaCodeSchema>;

export const councilAreaSchema = z.object({ code: areaCodeSchema, name: z.string() });
export type CouncilArea = z.infer<typeof councilAreaSchema>;
