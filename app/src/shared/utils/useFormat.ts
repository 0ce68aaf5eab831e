import { selectLanguage } from '../redux/account';
import { useAppSelector } from '../redux/hooks';
import { formatFor } from './format';

export const useFormat = () => formatFor(useAppSelector(selectLanguage));
