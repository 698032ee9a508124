import { exportPreview } from '../../dev/stack/expo';
import { prepareRegions } from '../../dev/stack/prepareRegions';

/** Builds once what all workers share. With `PREVIEW_URL`, a running Metro serves the pages. */
export default async function preparePreview() {
  await Promise.all([process.env.PREVIEW_URL ? null : exportPreview(), prepareRegions()]);
}
