import type { Href } from 'expo-router';
import { useMemo } from 'react';

import { reachability } from '@/lib/api/client';
import { searchAgain, searchBack, type FurtherTrip } from '@/lib/domain/booking/again';
import type { Booking } from '@/lib/domain/booking/booking';
import { legsBothWays } from '@/lib/domain/booking/both-ways';
import type { UserProfile } from '@/lib/domain/contact/profile';
import type { LatLon } from '@/lib/domain/geo';
import { areAlike, ME, upToDate, withMe, type Member } from '@/lib/domain/journey/members';
import { checkQuery, type QueryRefusal } from '@/lib/domain/journey/query-check';
import type { Search } from '@/lib/domain/journey/search-link';
import { MODES } from '@/lib/domain/mode';
import type { EndField } from '@/lib/domain/places/refusal-help';
import type { Atlas } from '@/lib/domain/region/atlas';
import { networkTimeZone } from '@/lib/format/time';

import { personal } from '../personal/store';
import { loadAtlas, settledAtlas, useAtlas } from '../places/atlas';
import { freshenLocation, locate, useLocation } from '../places/location';
import { savedPlaces } from '../places/saved-places';
import { startSearch } from '../results/results';
import { serverNow } from '../server/service';
import { userProfile } from '../session/session';
import { knownTravellers, useKnownTravellers } from '../travellers/roster';
import { isBlank, isPin, planEndOf, resolveEnd, type PlanEnd, type Surroundings } from './ends';
import { rememberJourney } from './recent-journeys';

type PlanOptions = Pick<Search, 'time' | 'timeType' | 'back' | 'modes' | 'travellers'>;

interface Plan extends PlanOptions, Record<EndField, PlanEnd> {
  /** The field that the traveller last opened and has yet to fill, which a tap on the map sets. */
  focused: EndField | null;
  /** What a tap on the map has taken the place of. */
  replaced: { field: EndField; end: PlanEnd } | null;
  /** Why Search was last refused. See `standingRefusal`. */
  refused: QueryRefusal['code'] | null;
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
  travellers: [{ id: ME, age: 'adult' }],
  focused: null,
  replaced: null,
  refused: null,
  submitting: false,
});

function planOf(
  held: PlanForm = form.get(),
  profile: UserProfile | null = userProfile.get(),
  known: Member[] = knownTravellers(),
): PlanForm {
  const plan = { ...held, travellers: upToDate(held.travellers, known) };
  const modes = profile?.defaultModes;
  return modes && modes.join() !== held.overDefaults ? { ...plan, modes, overDefaults: modes.join() } : plan;
}

export function usePlan(): Plan {
  return planOf(form.use(), userProfile.use(), useKnownTravellers());
}

function surroundings(atlas: Atlas | null): Surroundings {
  return { location: useLocation.getState().location, places: savedPlaces.get(), atlas };
}

export function useSurroundings(): Surroundings {
  const [location, places, atlas] = [useLocation((state) => state.location), savedPlaces.use(), useAtlas()];
  return useMemo(() => ({ location, places, atlas }), [location, places, atlas]);
}

function update(change: Partial<Plan>): void {
  form.set({ ...planOf(), ...change });
}

function edit(change: Partial<Plan>): void {
  update({ ...change, refused: null });
}

export const setOptions: (options: Partial<PlanOptions>) => void = edit;

export function setEnd(field: EndField, end: PlanEnd): void {
  edit({ [field]: end, focused: null, replaced: null });
  if (end === 'here') void locate();
}

/** A Plan with no destination takes that of a search which did not come from it, with the rest of that search. */
export function fillEmptyPlan(search: Search): void {
  const { from, to, time, timeType, back, modes, travellers, replanOf, replanRef } = search;
  if (planOf().to !== null || replanOf || replanRef) return;
  const isAhead = time !== null && Date.parse(time) > serverNow();
  const [start, end] = [from, to].map((each) => planEndOf(each, savedPlaces.get()));
  // A link that says nothing of its travellers is no reason to leave out the user's own pass or railcard.
  const saysWho = !areAlike(travellers, [{ age: 'adult' }]);
  edit({ from: start, to: end, back, modes, ...(saysWho && { travellers }), ...(isAhead && { time, timeType }) });
}

/** Fills Plan with a booking's trip, or with its way back, for the traveller to settle the time. */
export function planFromBooking(booking: Booking, which: FurtherTrip): void {
  const search =
    which === 'again' ? searchAgain(booking, serverNow(), networkTimeZone()) : searchBack(booking, serverNow());
  const { time, timeType, back } = search;
  const [from, to] = [search.from, search.to].map((end): PlanEnd => {
    const saved = savedPlaces
      .get()
      .find(({ label, lat, lon }) => label === end.name && lat === end.lat && lon === end.lon);
    return saved ? { saved } : end;
  });
  const travellers = booking.forSomeoneElse ? search.travellers : withMe(search.travellers, knownTravellers()[0]);
  const booked = legsBothWays(booking).map(({ mode }) => mode);
  const modes = search.modes.filter((mode) => booked.includes(mode) || planOf().modes.includes(mode));
  edit({ from, to, time, timeType, back, modes, travellers, focused: null, replaced: null });
}

export function setEnds({ from, to }: Record<EndField, PlanEnd>): void {
  setEnd('from', from);
  setEnd('to', to);
}

export function focusEnd(field: EndField): void {
  update({ focused: field });
}

export function swapEnds(): void {
  const { from, to } = planOf();
  edit({ from: to, to: from, focused: null, replaced: null });
}

/** The field that a tap on the map sets. */
export function tappedField({ focused, from }: Plan, around: Surroundings): EndField {
  return focused ?? (isBlank(from, around) ? 'from' : 'to');
}

export function dropPin({ lat, lon }: LatLon): void {
  const [plan, around] = [planOf(), surroundings(null)];
  const field = tappedField(plan, around);
  const end = plan[field];
  // However often the pin is moved, Undo goes back to the place that was chosen by name.
  const named = plan.replaced?.field === field && !isPin(plan.replaced.end) ? plan.replaced : null;
  const replaced = named ?? (isBlank(end, around) ? null : { field, end });
  // Another tap moves the same pin, once there is no other field to fill.
  const otherIsBlank = isBlank(plan[field === 'from' ? 'to' : 'from'], around);
  edit({ [field]: { pin: { lat, lon } }, focused: otherIsBlank ? null : field, replaced });
}

export function undoPin(): void {
  const { replaced } = planOf();
  if (replaced) setEnd(replaced.field, replaced.end);
}

function judge(plan: Plan, around: Surroundings, { region }: Atlas): Search | QueryRefusal {
  const { time, timeType, back, modes, travellers } = plan;
  const [from, to] = [plan.from, plan.to].map((end) => resolveEnd(end, around));
  const now = new Date(serverNow());
  const refusal = checkQuery({ from, to, back, modes, time: time ?? now.toISOString() }, { region, now });
  return refusal ?? ({ from, to, time, timeType, back, modes, travellers } as Search);
}

/** The last refusal, for as long as it is still so: a position or new boundaries may cure it with no edit. */
export function standingRefusal(plan: Plan, around: Surroundings): QueryRefusal | null {
  const outcome = plan.refused && around.atlas && judge(plan, around, around.atlas);
  return outcome && 'code' in outcome && outcome.code === plan.refused ? outcome : null;
}

async function verdict(): Promise<Search | QueryRefusal | null> {
  const { from, to } = planOf();
  const [atlas] = await Promise.all([loadAtlas(), from === 'here' || to === 'here' ? freshenLocation() : null]);
  if (!atlas) return null;
  const judgeOn = (on: Atlas): Search | QueryRefusal => judge(planOf(), surroundings(on), on);
  const first = judgeOn(atlas);
  return 'code' in first && first.code === 'outside_region' ? judgeOn((await settledAtlas()) ?? atlas) : first;
}

/** Starts the search and gives the link to its results, or records why not and sends nothing. */
export async function submitPlan(): Promise<Href | null> {
  if (planOf().submitting) return null;
  edit({ submitting: true });
  const outcome = await verdict();
  const link = outcome && !('code' in outcome) ? startSearch(outcome) : null;
  if (link) {
    // The request leaves now, and the screens are redrawn while it is away.
    await new Promise((resolve) => setTimeout(resolve));
    rememberJourney(planOf());
  }
  update({ submitting: false, replaced: null, refused: outcome && 'code' in outcome ? outcome.code : null });
  if (!outcome) reachability.emit(false);
  return link;
}
