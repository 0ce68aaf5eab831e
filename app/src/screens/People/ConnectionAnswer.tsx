import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Failure } from '../../components/Failure';
import { usePeopleAction } from '../../shared/utils/usePeople';

export function ConnectionAnswer({ personId }: { personId: string }) {
  const { t } = useTranslation();
  const action = usePeopleAction(personId);
  return (
    <>
      <Failure error={action.error} />
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('people.decline')}
          disabled={action.isPending}
          onPress={() => action.mutate('declineConnection')}
        />
        <Button
          label={t('people.accept')}
          disabled={action.isPending}
          onPress={() => action.mutate('acceptConnection')}
        />
      </ButtonRow>
    </>
  );
}
