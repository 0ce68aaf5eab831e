import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../../components/Tabs';
import FacultyTab from '../Faculty/FacultyTab';
import { usePreparedFaculty } from '../Faculty/usePreparedFaculty';
import ParticipantsTab from '../People/ParticipantsTab';

const LISTS = ['participants', 'faculty'] as const;

export default function PeopleTab() {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('participants');
  usePreparedFaculty();
  return (
    <>
      <Tabs<(typeof LISTS)[number]>
        value={list}
        onChange={setList}
        options={LISTS.map(value => ({
          value,
          label: t(`tabs.${value}`),
          testID: `tab-${value}`,
        }))}
      />
      {list === 'faculty' ? <FacultyTab /> : <ParticipantsTab />}
    </>
  );
}
