import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { appearancesOf } from '@congress/core/programme/faculty';
import type { Speaker } from '@congress/core/programme/model';
import { ForwardIcon } from '../assets/icons';
import { useAppSelector } from '../shared/redux/hooks';
import { selectProgramme } from '../shared/redux/programme';
import { useOpen } from '../shared/utils/useOpen';
import { spacing } from '../styles/spacing';
import { useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { RowText } from './RowText';
import { SpeakerAvatar } from './SpeakerAvatar';
import { Touchable } from './Touchable';

/** A name that leads to its faculty entry. */
export function SpeakerName({
  speaker,
  children,
}: {
  speaker: Speaker;
  children?: ReactNode;
}) {
  const open = useOpen();
  return (
    <Touchable
      testID="speaker-row"
      onPress={() => open('Speaker', speaker.id)}
      style={styles.row}
    >
      <SpeakerAvatar speaker={speaker} />
      <RowText
        title={speaker.name}
        detail={speaker.affiliation}
        detailLines={2}
      >
        {children}
      </RowText>
      <ForwardIcon size={20} color={useColors().secondary} />
    </Touchable>
  );
}

/** A speaker in a list, with the first of their sessions and talks. */
export const SpeakerRow = memo(function Row({ speaker }: { speaker: Speaker }) {
  const { t } = useTranslation();
  const programme = useAppSelector(selectProgramme);
  const [first, ...others] = programme
    ? appearancesOf(programme, speaker.id)
    : [];
  return (
    <Card style={styles.card}>
      <SpeakerName speaker={speaker}>
        {first && (
          <AppText size={12} color="link" numberOfLines={1}>
            {(first.talk ?? first.session).title}
          </AppText>
        )}
        {others.length > 0 && (
          <AppText size={12} color="secondary">
            {t('agenda.andMore', { count: others.length })}
          </AppText>
        )}
      </SpeakerName>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
