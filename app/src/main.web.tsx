import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import { createRoot } from 'react-dom/client';
import App from './App';
import { i18n } from './language/i18n';

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});
createRoot(document.getElementById('root') as HTMLElement).render(<App />);
