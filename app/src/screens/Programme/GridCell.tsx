import { memo } from 'react';
import { View } from 'react-native';
import type { Session } from '@congress/core/programme/model';
import { roomNameOf, type Programme } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { StarButton } from '../../components/StarButton';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectIsStarred } from '../../shared/redux/stars';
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
  const styles = useStyles();
  const open = useOpen();
  const { id, title } = session;
  const starred = useAppSelector(state => selectIsStarred(state, id));
  const time = useFormat().span(session, programme.zone);
  const showsTime = lines > 2;
  return (
    <View
      testID="grid-cell"
      style={[styles.cell, starred && styles.starred, box]}
    >
      <Touchable
        label={[title, time, roomNameOf(programme, session) ?? ''].join(', ')}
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
          numberOfLines={lines - Number(showsTime)}
        >
          {title}
        </AppText>
      </Touchable>
      <View>
        <StarButton id={id} title={title} />
      </View>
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
  starred: { backgroundColor: colors.tint, borderColor: colors.accent },
  body: { flex: 1, paddingLeft: spacing.sm, paddingTop: spacing.xs },
}));
