import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The way out of an empty agenda. */
export function useBrowse() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('agenda.browse'),
    onPress: () => navigation.navigate('Home', { tab: 'programme' }),
  };
}
