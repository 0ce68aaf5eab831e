import { useTranslation } from 'react-i18next';
import { formatFor } from './format';

export const useFormat = () => formatFor(useTranslation().i18n.language);
