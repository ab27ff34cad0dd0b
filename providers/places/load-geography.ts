import * as geography from '@/lib/domain/region/geography';

export async function loadGeography(): Promise<typeof geography> {
  return geography;
}
