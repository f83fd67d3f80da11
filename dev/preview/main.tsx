import { createRoot } from 'react-dom/client';
import App from '../../App';
import { browserAdapters } from './adapters';

async function renderPreview(): Promise<void> {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('index.html has no element with id "root"');
  }
  // A phone has its bundled fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  createRoot(rootElement).render(<App adapters={browserAdapters} />);
}

void renderPreview();
