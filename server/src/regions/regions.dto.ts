import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../common/coordinates.dto.js';

const regionOfferSchema = z
  .object({
    region: z.string(),
    dataVersion: z.string(),
    formatVersion: z.int32(),
    bbox: z
      .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
      .describe('[west, south, east, north]'),
    sizeBytes: z.int().min(0),
    md5: z.string().describe('Lowercase hexadecimal digest of the package file.'),
  })
  .meta({ id: 'RegionOffer' });

export const regionListSchema = z
  .object({ regions: z.array(regionOfferSchema) })
  .meta({ id: 'RegionList' });

export type RegionOffer = z.infer<typeof regionOfferSchema>;
export type RegionList = z.infer<typeof regionListSchema>;
