import type { paths } from '../api.generated';

type JsonBody<Message extends { content: { 'application/json': unknown } }> =
  Message['content']['application/json'];

/** One position of a share. `recordedAt` is ISO 8601 on the relay's clock. */
export type PositionFix = JsonBody<paths['/shares/{id}/fix']['post']['requestBody']>;
export type CreatedShare = JsonBody<paths['/shares']['post']['responses'][201]>;
export type ShareSnapshot = JsonBody<paths['/shares/{id}']['get']['responses'][200]>;
export type DownloadableRegion = JsonBody<
  paths['/regions']['get']['responses'][200]
>['regions'][number];
