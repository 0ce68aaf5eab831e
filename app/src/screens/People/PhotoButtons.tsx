import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import type { UploadSource } from '../../network/apiClient';
import { pickPhoto } from '../../shared/services/photoPicker';

interface Props {
  hasPhoto: boolean;
  /** Null removes the photo. */
  save(photo: UploadSource | null): Promise<unknown>;
}

export function PhotoButtons({ hasPhoto, save }: Props) {
  const { t } = useTranslation();
  const change = useMutation({ mutationFn: save });
  const pick = useMutation({
    mutationFn: pickPhoto,
    onSuccess: photo => photo && change.mutate(photo),
  });
  return (
    <>
      <Failure error={pick.error ?? change.error} />
      <Button
        kind="secondary"
        label={t('editProfile.choosePhoto')}
        busy={change.isPending}
        onPress={() => pick.mutate()}
      />
      {hasPhoto && (
        <Button
          kind="plain"
          label={t('editProfile.removePhoto')}
          disabled={change.isPending}
          onPress={() => change.mutate(null)}
        />
      )}
    </>
  );
}
