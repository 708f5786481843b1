import { preparePreview } from './preparePreview';

await preparePreview();
const { renderPreview } = await import('./renderPreview');
renderPreview(import.meta.env.VITE_SERVER_URL);
