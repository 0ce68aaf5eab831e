import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Session } from '@congress/core/programme/model';
import { roomNameOf, type Programme } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { StarButton } from '../../components/StarButton';
import { Touchable } from '../../components/Touchable';
import { useEntryMarks } from '../../shared/utils/useEntryMarks';
import { useFormat } from '../../shared/utils/useFormat';
import { useOpen } from '../../shared/utils/useOpen';
import { spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

interface Props {
  programme: Programme;
  session: Session;
  left: number;
  top: number;
  width: number;
  height: number;
  /** How many lines of text fit. */
  lines: number;
}

export const GridCell = memo(function Cell({
  programme,
  session,
  lines,
  ...box
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = useOpen();
  const { id, title } = session;
  const { starred, starredTalks, clashWords, starredWord } = useEntryMarks(
    id,
    t,
  );
  const time = useFormat().span(session, programme.zone);
  const room = roomNameOf(programme, session);
  const mark = lines > 1 && (clashWords || starredTalks);
  const showsTime = lines > (mark ? 3 : 2);
  const shown = [showsTime && time, title, mark];
  const spoken = new Set([
    ...shown,
    time,
    room,
    clashWords,
    starredTalks,
    starredWord,
  ]);
  return (
    <View
      testID="grid-cell"
      style={[
        styles.cell,
        (starred || starredTalks) && styles.chosen,
        clashWords && styles.clashing,
        box,
      ]}
    >
      <Touchable
        label={[...spoken].filter(Boolean).join(', ')}
        onPress={() => open('Session', id)}
        style={styles.body}
      >
        {showsTime && (
          <AppText size={12} color="onTint" numberOfLines={1}>
            {time}
          </AppText>
        )}
        <AppText
          size={12}
          weight="medium"
          numberOfLines={lines - Number(showsTime) - Number(Boolean(mark))}
        >
          {title}
        </AppText>
        {mark && (
          <AppText
            size={12}
            weight="bold"
            color={clashWords ? 'danger' : 'onTint'}
            numberOfLines={1}
          >
            {mark}
          </AppText>
        )}
      </Touchable>
      <StarButton id={id} title={title} style={styles.star} />
    </View>
  );
});

const useStyles = makeStyles(colors => ({
  cell: {
    position: 'absolute',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.tint, borderColor: colors.accent },
  clashing: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  body: { flex: 1, paddingLeft: spacing.sm, paddingTop: spacing.xs },
  star: { alignSelf: 'flex-start' },
}));
