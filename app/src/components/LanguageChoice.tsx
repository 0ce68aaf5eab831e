import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@congress/core/people';
import { LANGUAGE_NAMES } from '../language/i18n';
import { changeLanguage, selectLanguage } from '../shared/redux/account';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { Choice } from './Choice';

const OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageChoice({ bare }: { bare?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Choice
      bare={bare}
      label={t('common.language')}
      options={OPTIONS}
      value={useAppSelector(selectLanguage)}
      onChange={language => dispatch(changeLanguage(language))}
    />
  );
}
