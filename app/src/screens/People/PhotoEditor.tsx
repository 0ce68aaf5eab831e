import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import type { UploadSource } from '../../network/apiClient';
import { pickPhoto } from '../../shared/services/photoPicker';
import { spacing } from '../../styles/spacing';

interface Props {
  /** The photo as it is now. */
  children: ReactNode;
  hasPhoto: boolean;
  /** Null removes the photo. */
  save(photo: UploadSource | null): Promise<unknown>;
}

export function PhotoEditor({ children, hasPhoto, save }: Props) {
  const { t } = useTranslation();
  const change = useMutation({ mutationFn: save });
  const pick = useMutation({
    mutationFn: pickPhoto,
    onSuccess: photo => photo && change.mutate(photo),
  });
  return (
    <>
      <View style={styles.row}>
        {children}
        <View style={styles.buttons}>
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
        </View>
      </View>
      <Failure error={pick.error ?? change.error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
  },
  buttons: { maxWidth: '100%' },
});
