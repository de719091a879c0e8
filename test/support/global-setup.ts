import { buildPreview } from '../../dev/scripts/build-preview';

export default async function prepareBuild() {
  if (!process.env.PREVIEW_URL) await buildPreview();
}
