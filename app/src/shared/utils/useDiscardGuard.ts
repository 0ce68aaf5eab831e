import { useTranslation } from 'react-i18next';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../../components/confirm';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before the user leaves a screen that holds unsaved text. */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('common.discardQuestion'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if (await confirm(question)) {
      navigation.dispatch(data.action);
    }
  });
}
