import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import type { Venue } from '@congress/core/programme/model';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { Heading } from '../../components/Heading';
import { QueryState } from '../../components/QueryState';
import { api } from '../../shared/redux/appStore';
import { usePerson } from '../../shared/utils/usePeople';
import { BoothSheet, boothsOf } from './BoothSheet';

export function BoothForm({ userId, venue }: { userId: string; venue: Venue }) {
  const { t } = useTranslation();
  const me = usePerson(userId);
  const [isChoosing, setChoosing] = useState(false);
  const save = useMutation({
    mutationFn: (pinId: string | null) =>
      api.call('setBooth', {
        params: { congressId: venue.congress.id },
        body: { pinId },
      }),
    onSuccess: () => me.refetch(),
  });
  return (
    <Card testID="booth-form">
      <Heading>{t('editProfile.booth')}</Heading>
      {boothsOf(venue).length === 0 ? (
        <AppText color="secondary">{t('editProfile.noBooths')}</AppText>
      ) : (
        <QueryState query={me}>
          {({ booth }) => (
            <>
              <AppText>{booth?.label ?? t('editProfile.noBooth')}</AppText>
              <Failure error={save.error} />
              <ButtonRow>
                <Button
                  kind="secondary"
                  testID="choose-booth"
                  label={t('people.chooseBooth')}
                  busy={save.isPending}
                  onPress={() => setChoosing(true)}
                />
                {booth && (
                  <Button
                    kind="plain"
                    label={t('editProfile.removeBooth')}
                    disabled={save.isPending}
                    onPress={() => save.mutate(null)}
                  />
                )}
              </ButtonRow>
            </>
          )}
        </QueryState>
      )}
      {isChoosing && (
        <BoothSheet
          venue={venue}
          onChoose={booth => save.mutate(booth.id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
