import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appearancesOf } from '@congress/core/programme/faculty';
import type { Speaker } from '@congress/core/programme/model';
import type { Programme } from '@congress/core/programme/programme';
import { PeopleIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { AwaitingProgramme } from '../../components/AwaitingProgramme';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EntryList, type ListItem } from '../../components/EntryList';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { SpeakerAvatar } from '../../components/SpeakerAvatar';
import { SpeakerContact } from '../../components/SpeakerContact';
import type { ScreenProps } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme, selectTexts } from '../../shared/redux/programme';
import { spacing } from '../../styles/spacing';

export default function SpeakerScreen({ route }: ScreenProps<'Speaker'>) {
  const { t } = useTranslation();
  const programme = useAppSelector(selectProgramme);
  const speaker = programme?.speakerById.get(route.params.id);
  return (
    <Screen title={t('roles.speaker')}>
      {!programme ? (
        <AwaitingProgramme />
      ) : speaker ? (
        <Profile programme={programme} speaker={speaker} />
      ) : (
        <EmptyState
          icon={PeopleIcon}
          title={t('session.missing')}
          message={t('session.missingHelp')}
        />
      )}
    </Screen>
  );
}

function Profile({
  programme,
  speaker,
}: {
  programme: Programme;
  speaker: Speaker;
}) {
  const { t } = useTranslation();
  const bio = useAppSelector(state => selectTexts(state)?.[speaker.id]);
  const items = useMemo(
    () =>
      appearancesOf(programme, speaker.id).map(
        ({ session, talk, role }): ListItem => {
          const { id } = talk ?? session;
          const note = role === 'chair' ? t('faculty.chair') : undefined;
          const row = { id, note, showDay: true, testID: 'appearance-row' };
          return { kind: 'entry', key: id, row };
        },
      ),
    [programme, speaker, t],
  );
  return (
    <EntryList
      items={items}
      ListHeaderComponent={
        <View style={styles.header}>
          <Card style={styles.card}>
            <View style={styles.person}>
              <SpeakerAvatar speaker={speaker} size={72} />
              <AppText role="heading" size={20} weight="bold" center>
                {speaker.name}
              </AppText>
              {speaker.affiliation ? (
                <AppText color="secondary" center>
                  {speaker.affiliation}
                </AppText>
              ) : null}
            </View>
            {bio ? <AppText selectable>{bio}</AppText> : null}
            <SpeakerContact speakerId={speaker.id} />
          </Card>
          {items.length > 0 && (
            <Heading>{t('faculty.appearances', { n: items.length })}</Heading>
          )}
        </View>
      }
      ListEmptyComponent={<EmptyState title={t('faculty.noSessions')} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.lg },
  card: { gap: spacing.md },
  person: { alignItems: 'center', gap: spacing.xs },
});
