import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_LEAD } from '@congress/core/reminders/reminders';
import { updateReminders } from '../shared/redux/alerts/reminders';
import { selectReminderState } from '../shared/redux/alerts/settings';
import { selectCongresses } from '../shared/redux/congresses';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { notifications } from '../shared/services/notifications';
import type { NoticeTarget } from '../shared/services/notifications/types';
import { toast } from '../shared/services/toast';
import { useGoTo } from '../shared/utils/useGoTo';

/** When notifications have just been allowed, says so if reminders can't be fully relied on. */
function useReminderCaveat() {
  const { t } = useTranslation();
  const state = useAppSelector(selectReminderState);
  const former = useRef(state);
  useEffect(() => {
    if (
      (former.current === 'unasked' || former.current === 'denied') &&
      (state === 'whileOpen' || state === 'inexact')
    ) {
      toast(t(`reminders.status.${state}`));
    }
    former.current = state;
  }, [state, t]);
}

/** Opens what a tapped notification is about, in its congress. */
export function NotificationWatcher() {
  const dispatch = useAppDispatch();
  const [target, setTarget] = useState<NoticeTarget | null>(null);
  const isMember = useAppSelector(state =>
    selectCongresses(state).some(({ id }) => id === target?.congressId),
  );
  useReminderCaveat();
  useEffect(() => notifications.onTap(setTarget), []);
  // While the app stays open, later reminders take the place of those that pass.
  useEffect(() => {
    const timer = setInterval(() => dispatch(updateReminders()), REMINDER_LEAD);
    return () => clearInterval(timer);
  }, [dispatch]);
  useEffect(() => {
    if (!isMember) {
      setTarget(null);
    }
  }, [target, isMember]);
  useGoTo(isMember ? target : null, setTarget);
  return null;
}
