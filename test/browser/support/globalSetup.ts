import getPort from 'get-port';
import { startPreviewBundler } from '../../../dev/scripts/startPreviewBundler.ts';

/** Starts a bundler for the preview, unless `PREVIEW_URL` names one that is running. */
export default async function setUpBundler() {
  if (process.env.PREVIEW_URL) return undefined;
  const { url, bundler } = await startPreviewBundler(await getPort());
  process.env.PREVIEW_URL = url;
  return () => bundler.kill();
}
