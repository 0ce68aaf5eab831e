import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { speakersOf } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { AttachmentList } from '../../components/AttachmentList';
import { Card } from '../../components/Card';
import { SpeakerName } from '../../components/SpeakerRow';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectTexts } from '../../shared/redux/programme';
import { selectSync } from '../../shared/redux/sync';
import { spacing } from '../../styles/spacing';
import type { EntryProps } from './Summary';

const Section = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => (
  <Card style={styles.section}>
    <AppText role="heading" weight="bold">
      {title}
    </AppText>
    {children}
  </Card>
);

/** An entry's people, files and abstract. */
export function About({ programme, session, talk }: EntryProps) {
  const { t } = useTranslation();
  const { id, speakerIds, attachments } = talk ?? session;
  const abstract = useAppSelector(state => selectTexts(state)?.[id]);
  const lacksTexts = useAppSelector(
    state => !selectTexts(state) && selectSync(state).failure !== null,
  );
  const groups = [
    { title: t('session.chairs'), ids: talk ? [] : session.chairIds },
    { title: t('session.speakers'), ids: speakerIds },
  ].filter(group => group.ids.length > 0);
  return (
    <>
      {groups.map(({ title, ids }) => (
        <Section key={title} title={title}>
          {speakersOf(programme, ids).map(speaker => (
            <SpeakerName key={speaker.id} speaker={speaker} />
          ))}
        </Section>
      ))}
      {attachments.length > 0 && (
        <Section title={t('session.files')}>
          <AttachmentList attachments={attachments} />
        </Section>
      )}
      {abstract ? (
        <Section title={t('session.abstract')}>
          <AppText selectable>{abstract}</AppText>
        </Section>
      ) : null}
      {lacksTexts && (
        <AppText size={14} color="secondary" center>
          {t('session.textsComing')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
