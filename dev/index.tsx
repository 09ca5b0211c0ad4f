import {createRoot} from 'react-dom/client';
import App from '../App';
import {createBrowserAdapters} from './adapters/browser/browserAdapters';

const adapters = createBrowserAdapters(
  import.meta.env.VITE_API_URL ?? 'http://localhost:3000',
);

// The browser tests read and configure the fakes through this property.
Object.assign(window, {kilau: {adapters}});

createRoot(document.getElementById('root')!).render(
  <App adapters={adapters} />,
);
