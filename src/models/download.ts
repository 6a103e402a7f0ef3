import type { components } from './apiSchema';
import type { CaseSummary, CoverScene } from './case';
import type { BoundingBox, Coordinates } from './geo';

export type DownloadContent = components['schemas']['Download'];
export type DownloadedPlace = components['schemas']['DownloadedPlace'];
export type DownloadEstimate = components['schemas']['DownloadEstimate'];

/** How much of an area lies inside the downloads. */
export type Coverage = 'full' | 'partial' | 'none';

/** The map view or the trip that the user wants to download. */
export interface DownloadTarget {
  boxes: BoundingBox[];
  trip?: { id: string; name: string; accessPoints: Coordinates[] };
}

/** The map tiles of `bbox`, from zoom 0 to `maxZoom`. */
export interface TileRegion {
  bbox: BoundingBox;
  maxZoom: number;
}

export interface TilePlan {
  detail: 'streets' | 'streets_at_stops' | 'main_roads';
  regions: TileRegion[];
  estimatedBytes: number;
}

export interface DownloadPlan {
  id: string;
  name: string;
  tripId?: string;
  boxes: BoundingBox[];
  estimate: DownloadEstimate;
  /** Null without a Mapbox token, or when no tiles fit within Mapbox's limit. */
  tilePlan: TilePlan | null;
}

export interface Download extends DownloadPlan {
  coverScene?: CoverScene;
  hasTiles: boolean;
  updatedAt: string;
}

/** Stored as one record, so that a download is committed or deleted in a single write. */
export interface DownloadsState {
  /** Newest first. */
  downloads: Download[];
  /** Downloads that may have data on the phone but are unfinished or deleted. */
  uncommittedIds: string[];
}

/** A running download, or a refresh that the user started. */
export interface DownloadJob {
  plan: DownloadPlan;
  /** From 0 to 1. */
  progress: number;
}

export interface DownloadJobsState {
  jobs: DownloadJob[];
}

export interface TransferOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

export type Searchable<Item> = Item & { searchText: string };

/** What the map, the lists and search read of one download, in place of its full cases. */
export interface DownloadIndex {
  cases: Searchable<CaseSummary>[];
  places: Searchable<DownloadedPlace>[];
}
