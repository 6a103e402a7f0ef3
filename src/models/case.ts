import type { components } from './apiSchema';

export type AccessType = components['schemas']['AccessType'];
export type Case = components['schemas']['Case'];
export type CaseCluster = components['schemas']['CaseCluster'];
export type CaseSummary = components['schemas']['CaseSummary'];
export type Category = components['schemas']['Category'];
export type CoverScene = components['schemas']['CoverScene'];
export type MapMarkers = components['schemas']['MapMarkers'];
export type NearbyCase = components['schemas']['NearbyCase'];
export type Place = components['schemas']['Place'];
export type SearchResults = components['schemas']['SearchResults'];
export type Verification = components['schemas']['Verification'];

export interface CaseFilter {
  /** An empty list matches every category. */
  categories: Category[];
  isOpenAnyTime: boolean;
}
