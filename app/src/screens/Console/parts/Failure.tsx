import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { describeError } from '../../../shared/utils/describeError';

export function Failure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  return error ? (
    <Banner tone="danger" message={describeError(t, error)} />
  ) : null;
}
