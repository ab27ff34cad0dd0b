export function loadGeography(): Promise<typeof import('@/lib/domain/region/geography')> {
  return import('@/lib/domain/region/geography');
}
