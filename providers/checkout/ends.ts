import type { CheckoutDraft } from '@/lib/domain/booking/purchase';
import type { Search, SearchEnd } from '@/lib/domain/journey/search-link';
import { describePoint } from '@/lib/domain/places/describe';

import { loadAtlas } from '../places/atlas';
import { savedPlaces } from '../places/saved-places';

/** What a driver is told. An end that is the traveller's own is described, and never goes by their label for it. */
async function nameOf(end: SearchEnd): Promise<string> {
  if (!end.personal) return end.name;
  if (end.describedAs) return end.describedAs;
  const atlas = await loadAtlas();
  return atlas ? describePoint(end, atlas) : '';
}

function labelOf({ name, lat, lon }: SearchEnd): string | undefined {
  return savedPlaces.get().find((place) => place.label === name && place.lat === lat && place.lon === lon)?.label;
}

export async function bookedEnds({
  from,
  to,
}: Search): Promise<Pick<CheckoutDraft, `${'from' | 'to'}${'Name' | 'Label'}`>> {
  return { fromName: await nameOf(from), toName: await nameOf(to), fromLabel: labelOf(from), toLabel: labelOf(to) };
}
