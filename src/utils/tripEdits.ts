import { isEqual } from 'es-toolkit/predicate';

import type { CaseSummary } from '@/models/case';
import type { Trip, TripEdit } from '@/models/trip';

function replaceStops(trip: Trip, stops: Trip['stops']): Trip {
  return { ...trip, stops, stopIds: stops.map((stop) => stop.id) };
}

/** Inserts `stop` before the first stop that is in `successorIds`, or last if there is none. */
function insertStop(trip: Trip, stop: CaseSummary, successorIds: string[]): Trip {
  if (trip.stopIds.includes(stop.id)) return trip;
  const successorIndex = trip.stops.findIndex(({ id }) => successorIds.includes(id));
  const index = successorIndex === -1 ? trip.stops.length : successorIndex;
  return replaceStops(trip, [...trip.stops.slice(0, index), stop, ...trip.stops.slice(index)]);
}

/** Never adds or removes a stop: those that `stopIds` omits go last. */
function reorderStops(trip: Trip, stopIds: string[]): Trip {
  const orderedStops = stopIds.flatMap((id) => trip.stops.filter((stop) => stop.id === id));
  const otherStops = trip.stops.filter((stop) => !stopIds.includes(stop.id));
  return replaceStops(trip, [...orderedStops, ...otherStops]);
}

/** Leaves the route and `version` as they are: only the server changes those. */
export function applyTripEdit(trip: Trip, edit: TripEdit): Trip {
  switch (edit.type) {
    case 'rename':
      return { ...trip, name: edit.name };
    case 'set_endpoint':
      return { ...trip, [edit.kind]: edit.endpoint };
    case 'insert_stop':
      return insertStop(trip, edit.stop, edit.successorIds);
    case 'append_stop':
      return insertStop(trip, edit.stop, []);
    case 'remove_stop':
      return replaceStops(
        trip,
        trip.stops.filter((stop) => stop.id !== edit.stopId),
      );
    case 'reorder_stops':
      return reorderStops(trip, edit.stopIds);
    case 'auto_route':
      return trip;
  }
}

/** False for Auto-route, whose result only the server knows. */
export function isEditApplied(trip: Trip, edit: TripEdit): boolean {
  return edit.type !== 'auto_route' && isEqual(applyTripEdit(trip, edit), trip);
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
