import { createRoot } from 'react-dom/client';

import { DevApp } from '../tools/DevApp';
import { installAppearanceOverride } from './browserAppearance';
import { createPreviewServices } from './previewServices';

function registerShortcut(openTools: () => void) {
  addEventListener('keydown', event => {
    if (event.ctrlKey && event.key === '.') {
      openTools();
    }
  });
}

export function renderPreview(serverUrl: string): void {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('index.html has no element with id "root"');
  }
  installAppearanceOverride();
  createRoot(container).render(
    <DevApp services={createPreviewServices(serverUrl)} registerShortcut={registerShortcut} />
  );
}
