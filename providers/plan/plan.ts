import type { Href } from 'expo-router';

import { reachability } from '@/lib/api/client';
import type { UserProfile } from '@/lib/domain/contact/profile';
import type { LatLon } from '@/lib/domain/geo';
import { ONE_ADULT } from '@/lib/domain/journey/party';
import { checkQuery, type QueryRefusal } from '@/lib/domain/journey/query-check';
import type { Search, SearchEnd } from '@/lib/domain/journey/search-link';
import { MODES } from '@/lib/domain/mode';
import type { LocationState } from '@/lib/domain/places/position';
import type { EndField } from '@/lib/domain/places/refusal-help';
import type { SavedPlace } from '@/lib/domain/places/saved-place';
import type { Atlas } from '@/lib/domain/region/atlas';
import { t } from '@/lib/i18n';

import { personal } from '../personal/store';
import { loadAtlas, settledAtlas } from '../places/atlas';
import { freshenLocation, locate, useLocation } from '../places/location';
import { startSearch } from '../results/results';
import { serverNow } from '../server/service';
import { userProfile } from '../session/session';

/** `here` follows the device's position. */
export type PlanEnd = SearchEnd | 'here' | null;
type PlanOptions = Pick<Search, 'time' | 'timeType' | 'modes' | 'party'>;

interface Plan extends PlanOptions, Record<EndField, PlanEnd> {
  /** The field that the traveller last opened and has yet to fill, which a tap on the map sets. */
  focused: EndField | null;
  refusal: QueryRefusal | null;
  submitting: boolean;
}

/** Toggled modes hold only while the profile's defaults are those that they were toggled over. */
type PlanForm = Plan & { overDefaults?: string };

const form = personal<PlanForm>({
  from: 'here',
  to: null,
  time: null,
  timeType: 'depart',
  modes: [...MODES],
  party: ONE_ADULT,
  focused: null,
  refusal: null,
  submitting: false,
});

function planOf(held: PlanForm = form.get(), profile: UserProfile | null = userProfile.get()): PlanForm {
  const modes = profile?.defaultModes;
  return modes && modes.join() !== held.overDefaults ? { ...held, modes, overDefaults: modes.join() } : held;
}

export function usePlan(): Plan {
  return planOf(form.use(), userProfile.use());
}

function update(change: Partial<Plan>): void {
  form.set({ ...planOf(), ...change });
}

function edit(change: Partial<Plan>): void {
  update({ ...change, refusal: null });
}

export const setOptions: (options: Partial<PlanOptions>) => void = edit;

export function setEnd(field: EndField, end: PlanEnd): void {
  edit({ [field]: end, focused: null });
  if (end === 'here') void locate();
}

export function focusEnd(field: EndField): void {
  update({ focused: field });
}

export function swapEnds(): void {
  const { from, to } = planOf();
  edit({ from: to, to: from, focused: null });
}

/** An end that only the traveller should know exactly, with the public place that stands for it in links. */
function personalEnd(name: string, { lat, lon }: LatLon, atlas: Atlas | null): SearchEnd {
  return { name, lat, lon, personal: true, near: atlas?.placeNear({ lat, lon }) ?? undefined };
}

export function endOfSaved({ label, lat, lon }: SavedPlace): SearchEnd {
  return { name: label, lat, lon, personal: true };
}

/** Where an end is now. Null when it is blank, or follows a position that isn't known. */
export function resolveEnd(end: PlanEnd, location: LocationState, atlas: Atlas | null): SearchEnd | null {
  if (end !== 'here') return end?.personal ? personalEnd(end.name, end, atlas) : end;
  return location.status === 'found' ? personalEnd(t('plan.currentLocation'), location.fix, atlas) : null;
}

export function isBlank(end: PlanEnd, { status }: LocationState): boolean {
  return end === 'here' ? status !== 'found' && status !== 'locating' : end === null;
}

/** The field that a tap on the map sets. */
export function tappedField({ focused, from }: Plan, location: LocationState): EndField {
  return focused ?? (isBlank(from, location) ? 'from' : 'to');
}

export function nameOfPoint(point: LatLon, atlas: Atlas | null): string {
  const near = atlas?.placeNear(point);
  return near ? t('plan.near', { place: near.name }) : t('plan.pin');
}

export function dropPin(point: LatLon, atlas: Atlas | null): void {
  const name = nameOfPoint(point, atlas);
  const plan = planOf();
  const { location } = useLocation.getState();
  const field = tappedField(plan, location);
  // Another tap moves the same pin, once there is no other field to fill.
  const otherIsBlank = isBlank(plan[field === 'from' ? 'to' : 'from'], location);
  edit({ [field]: { name, ...point, personal: true }, focused: otherIsBlank ? null : field });
}

function judge(atlas: Atlas): Search | QueryRefusal {
  const { time, timeType, modes, party, ...plan } = planOf();
  const { location } = useLocation.getState();
  const [from, to] = [plan.from, plan.to].map((end) => resolveEnd(end, location, atlas));
  const now = new Date(serverNow());
  const refusal = checkQuery({ from, to, modes, time: time ?? now.toISOString() }, { region: atlas.region, now });
  return refusal ?? ({ from, to, time, timeType, modes, party } as Search);
}

async function verdict(): Promise<Search | QueryRefusal | null> {
  const { from, to } = planOf();
  const [atlas] = await Promise.all([loadAtlas(), from === 'here' || to === 'here' ? freshenLocation() : null]);
  if (!atlas) return null;
  const first = judge(atlas);
  return 'code' in first && first.code === 'outside_region' ? judge((await settledAtlas()) ?? atlas) : first;
}

/** Starts the search and gives the link to its results, or records why not and sends nothing. */
export async function submitPlan(): Promise<Href | null> {
  if (planOf().submitting) return null;
  edit({ submitting: true });
  const outcome = await verdict();
  const refusal = outcome && 'code' in outcome ? outcome : null;
  update({ submitting: false, refusal });
  if (!outcome) reachability.emit(false);
  return outcome && !('code' in outcome) ? startSearch(outcome) : null;
}
