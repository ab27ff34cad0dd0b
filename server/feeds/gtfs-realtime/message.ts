import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

export const { Alert, FeedHeader, FeedMessage, TripDescriptor, TripUpdate, VehiclePosition } =
  bindings.transit_realtime;

export type AlertMessage = transit_realtime.IAlert;
export type TripMessage = transit_realtime.ITripDescriptor;
export type TripUpdateMessage = transit_realtime.ITripUpdate;
export type StopUpdateMessage = transit_realtime.TripUpdate.IStopTimeUpdate;
export type SelectorMessage = transit_realtime.IEntitySelector;
export type VehicleMessage = transit_realtime.IVehiclePosition;
export type TextMessage = transit_realtime.ITranslatedString;

/** A number that the message really holds. The bindings read an absent one as 0, and give long ones as objects. */
export function given<Message extends object>(
  message: Message | null | undefined,
  field: keyof Message,
): number | null {
  if (!message || !Object.hasOwn(message, field)) return null;
  const value = message[field] as number | { toNumber(): number } | null;
  return typeof value === 'number' ? value : (value?.toNumber() ?? null);
}

/** Seconds since the epoch. Some feeds write 0 for none. */
export function givenInstant<Message extends object>(
  message: Message | null | undefined,
  field: keyof Message,
): number | null {
  return given(message, field) || null;
}
