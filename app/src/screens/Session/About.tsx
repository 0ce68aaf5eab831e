import { useTranslation } from 'react-i18next';
import { speakersOf } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { AttachmentList } from '../../components/AttachmentList';
import { Card } from '../../components/Card';
import { SpeakerRow } from '../../components/SpeakerRow';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectTexts } from '../../shared/redux/programme';
import type { EntryProps } from './Summary';

/** An entry's people, abstract and files. */
export function About({ programme, session, talk }: EntryProps) {
  const { t } = useTranslation();
  const { id, speakerIds, attachments } = talk ?? session;
  const abstract = useAppSelector(state => selectTexts(state)?.[id]);
  const groups = [
    { title: t('session.chairs'), ids: talk ? [] : session.chairIds },
    { title: t('session.speakers'), ids: speakerIds },
  ].filter(group => group.ids.length > 0);
  return (
    <>
      {groups.map(({ title, ids }) => (
        <Card key={title}>
          <AppText role="heading" weight="bold">
            {title}
          </AppText>
          {speakersOf(programme, ids).map(speaker => (
            <SpeakerRow key={speaker.id} speaker={speaker} />
          ))}
        </Card>
      ))}
      {abstract && (
        <Card>
          <AppText role="heading" weight="bold">
            {t('session.abstract')}
          </AppText>
          <AppText selectable>{abstract}</AppText>
        </Card>
      )}
      {attachments.length > 0 && <AttachmentList attachments={attachments} />}
    </>
  );
}
