import { useTranslation } from 'react-i18next';
import { nanoid } from '@reduxjs/toolkit';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  announcementFields,
  type AnnouncementFields,
} from '@congress/core/contract/announcements';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Failure } from '../../components/Failure';
import { FormText } from '../../components/FormText';
import { SwitchRow } from '../../components/SwitchRow';
import { useDiscardGuard } from '../../shared/utils/useDiscardGuard';

interface Props {
  /** Without it, the form is for a new announcement. */
  rewording?: { title: string; body: string; onCancel(): void };
  save(fields: AnnouncementFields): Promise<void>;
}

const blank = () => ({
  title: '',
  body: '',
  pinned: false,
  push: false,
  clientId: nanoid(),
});

export function AnnouncementForm({ rewording, save }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setValue, watch, formState } = useForm({
    resolver: zodResolver(announcementFields),
    defaultValues: rewording
      ? { title: rewording.title, body: rewording.body }
      : blank(),
  });
  useDiscardGuard(formState.isDirty);
  const saving = useMutation({
    mutationFn: save,
    onSuccess: () => reset(blank()),
  });
  return (
    <>
      <FormText control={control} name="title" label={t('info.title')} />
      <FormText
        control={control}
        name="body"
        label={t('info.body')}
        multiline
      />
      {rewording ? (
        <AppText size={14} color="secondary">
          {t('info.editHint')}
        </AppText>
      ) : (
        (['pinned', 'push'] as const).map(name => (
          <SwitchRow
            key={name}
            testID={`announcement-${name}`}
            label={t(`info.${name}`)}
            value={watch(name) ?? false}
            onChange={value => setValue(name, value)}
          />
        ))
      )}
      <Failure error={saving.error} />
      <ButtonRow>
        {rewording && (
          <Button
            kind="secondary"
            label={t('common.cancel')}
            onPress={rewording.onCancel}
          />
        )}
        <Button
          label={t(rewording ? 'common.save' : 'info.publish')}
          busy={saving.isPending}
          onPress={handleSubmit(fields => saving.mutate(fields))}
        />
      </ButtonRow>
    </>
  );
}
