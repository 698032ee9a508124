import type { components } from '../api.generated';

type Schemas = components['schemas'];

/** One position of a share. `recordedAt` is ISO 8601 on the relay's clock. */
export type PositionFix = Schemas['PositionFix'];
export type CreatedShare = Schemas['CreatedShare'];
export type ShareSnapshot = Schemas['ShareSnapshot'];
export type DownloadableRegion = Schemas['RegionOffer'];
export type ViewerConfig = Schemas['ViewerConfig'];
