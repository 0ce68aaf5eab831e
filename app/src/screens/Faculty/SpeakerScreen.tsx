import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appearancesOf } from '@congress/core/programme/faculty';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EntryList, type ListItem } from '../../components/EntryList';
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
  const bio = useAppSelector(state => selectTexts(state)?.[route.params.id]);
  const speaker = programme?.speakerById.get(route.params.id);
  if (!programme || !speaker) {
    return (
      <Screen title={t('faculty.title')}>
        <EmptyState
          title={t('session.missing')}
          message={t('session.missingHelp')}
        />
      </Screen>
    );
  }
  const items = appearancesOf(programme, speaker.id).map(
    ({ session, talk, role }): ListItem => {
      const { id } = talk ?? session;
      const note = role === 'chair' ? t('faculty.chair') : undefined;
      const row = { id, note, showDay: true, testID: 'appearance-row' };
      return { kind: 'entry', key: role + id, row };
    },
  );
  return (
    <Screen title={t('faculty.title')}>
      <EntryList
        items={items}
        ListHeaderComponent={
          <Card style={styles.card}>
            <View style={styles.person}>
              <SpeakerAvatar speaker={speaker} size={72} />
              <AppText role="heading" size={20} weight="bold" center>
                {speaker.name}
              </AppText>
              {speaker.affiliation && (
                <AppText color="secondary" center>
                  {speaker.affiliation}
                </AppText>
              )}
            </View>
            {bio && <AppText selectable>{bio}</AppText>}
            <SpeakerContact speakerId={speaker.id} />
          </Card>
        }
        ListEmptyComponent={<EmptyState title={t('faculty.noSessions')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { margin: spacing.lg },
  person: { alignItems: 'center', gap: spacing.xs },
});
