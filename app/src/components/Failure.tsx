import { useTranslation } from 'react-i18next';
import { describeError } from '../shared/utils/describeError';
import { Banner } from './Banner';

export function Failure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? (
    <Banner inset tone="danger" message={describeError(t, error)} />
  ) : null;
}
