import { nextPaint } from '@/lib/device/paint';

export async function loadGeography(): Promise<typeof import('@/lib/domain/region/geography')> {
  await nextPaint();
  return import('@/lib/domain/region/geography');
}
