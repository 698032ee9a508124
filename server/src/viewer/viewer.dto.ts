import { z } from 'zod';

export const viewerConfigSchema = z
  .object({
    styleUrl: z.string().nullable().describe('A MapLibre style that replaces the Mapbox tiles.'),
    mapboxAccessToken: z.string().nullable(),
  })
  .meta({ id: 'ViewerConfig' });

export type ViewerConfig = z.infer<typeof viewerConfigSchema>;
