import { useState, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Choice } from '../../components/Choice';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../shared/utils/useFormat';
import { Action } from './parts/Action';
import { saveQrCodes } from './parts/downloads';
import { Picker } from './parts/Picker';
import { roomRows } from './parts/rows';
import { useConsole } from './parts/useConsole';

export default function QrCodesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { programme, params } = useConsole();
  const [day, setDay] = useState('');
  const [roomId, setRoomId] = useState('');
  const rooms = useMemo(() => roomRows(programme), [programme]);
  const query = { ...(day && { day }), ...(roomId && { roomId }) };
  return (
    <Screen scroll title={t('console.qrCodes')}>
      <AppText color="secondary">{t('console.qrHint')}</AppText>
      <Choice<string>
        label={t('console.date')}
        value={day}
        onChange={setDay}
        options={[
          { value: '', label: t('console.all') },
          ...programme.days.map(value => ({ value, label: format.day(value) })),
        ]}
      />
      <Picker
        label={t('console.room')}
        rows={rooms}
        none={t('console.all')}
        value={roomId}
        onChange={setRoomId}
      />
      <Action
        kind="primary"
        label={t('console.savePdf')}
        run={() => saveQrCodes(params, query)}
      />
    </Screen>
  );
}
