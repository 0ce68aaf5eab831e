import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { profileFields } from '@congress/core/contract/accounts';
import { ROLES } from '@congress/core/people';
import {
  saveProfile,
  selectLanguage,
  selectProfile,
} from '../shared/redux/account';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { useDiscardGuard } from '../shared/utils/useDiscardGuard';
import { Button } from './Button';
import { Failure } from './Failure';
import { FormChoice } from './FormChoice';
import { FormText } from './FormText';
import { LanguageChoice } from './LanguageChoice';
import { SwitchRow } from './SwitchRow';

const fields = profileFields.omit({ language: true });

/** With `onSaved` it edits a whole profile; without, it is the shorter first set-up. */
export function ProfileForm({ onSaved }: { onSaved?(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const language = useAppSelector(selectLanguage);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(fields),
    defaultValues: {
      name: profile?.name ?? '',
      role: profile?.role ?? 'attendee',
      affiliation: profile?.affiliation ?? '',
      bio: profile?.bio ?? '',
      visible: profile?.visible ?? false,
    },
  });
  useDiscardGuard(Boolean(onSaved) && formState.isDirty);
  const { field: visible } = useController({ control, name: 'visible' });
  const save = useMutation({
    mutationFn: (values: z.output<typeof fields>) =>
      dispatch(saveProfile({ ...values, language })),
    onSuccess: (_profile, values) => {
      reset(values, { keepValues: true });
      onSaved?.();
    },
  });
  return (
    <>
      <FormText
        control={control}
        name="name"
        testID="name-input"
        label={t('profileForm.name')}
        autoComplete="name"
      />
      <FormText
        control={control}
        name="affiliation"
        label={t('profileForm.affiliation')}
      />
      {onSaved && (
        <FormText
          control={control}
          name="bio"
          label={t('profileForm.bio')}
          multiline
        />
      )}
      <FormChoice
        control={control}
        name="role"
        label={t('profileForm.role')}
        options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
      />
      <LanguageChoice />
      <SwitchRow
        label={t('profileForm.visible')}
        detail={t('profileForm.visibleHint')}
        value={visible.value}
        onChange={visible.onChange}
      />
      <Failure error={save.error} />
      <Button
        testID="continue"
        label={t(onSaved ? 'common.save' : 'common.continue')}
        busy={save.isPending}
        onPress={handleSubmit(values => save.mutate(values))}
      />
    </>
  );
}
