import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import { createRoot } from 'react-dom/client';
import App from './App';
import { i18n } from './language/i18n';
import { fonts } from './styles/fonts';

// Read while storage is, so that the first screen isn't laid out twice.
for (const { fontFamily, fontWeight } of Object.values(fonts)) {
  document.fonts.load(`${fontWeight} 1em ${fontFamily}`).catch(() => {});
}
i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});
createRoot(document.getElementById('root') as HTMLElement).render(<App />);
