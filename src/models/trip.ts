import type { components } from './apiSchema';
import type { Case, CaseSummary } from './case';
import type { Coordinates } from './geo';

export type SurpriseRequest = components['schemas']['SurpriseRequest'];
export type TripEndpoint = components['schemas']['TripEndpoint'];
export type TripLeg = components['schemas']['TripLeg'];
export type TripSuggestion = components['schemas']['TripSuggestion'];

export interface Trip extends Omit<components['schemas']['Trip'], 'stops'> {
  /** A new stop is a summary until the server confirms it. */
  stops: (Case | CaseSummary)[];
}

export type NewTrip = Pick<Trip, 'id' | 'name' | 'stopIds'>;

export type EndpointKind = 'origin' | 'destination';

/** An edit names stops by id, not by index, so it stays valid if an earlier edit is rolled back. */
export type TripEdit =
  | { type: 'rename'; name: string }
  | { type: 'set_endpoint'; kind: EndpointKind; endpoint: TripEndpoint | null }
  | { type: 'insert_stop'; stop: CaseSummary; successorIds: string[] }
  | { type: 'append_stop'; stop: CaseSummary }
  | { type: 'remove_stop'; stopId: string }
  | { type: 'reorder_stops'; stopIds: string[] }
  | { type: 'auto_route' };

export interface TripEditRequest {
  tripId: string;
  edit: TripEdit;
}

/** A point that the maps app is sent to: a listed stop's access point, or the destination. */
export interface DriveTarget extends Coordinates {
  name: string;
  /** Undefined for the destination. */
  stop?: CaseSummary;
}
