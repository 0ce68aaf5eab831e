import { View } from 'react-native';
import type { Turn } from '@congress/core/contract/assistant';
import { AppText } from '../../components/AppText';
import { EntryRow } from '../../components/EntryRow';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

export function TurnView({ role, text, sessionRefs }: Turn) {
  const styles = useStyles();
  return role === 'user' ? (
    <AppText color="onPrimary" style={styles.question}>
      {text}
    </AppText>
  ) : (
    <View testID="assistant-answer" style={styles.answer}>
      <AppText>{text}</AppText>
      {sessionRefs.map(id => (
        <EntryRow key={id} id={id} showDay testID="assistant-card" />
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  answer: { gap: spacing.sm },
}));
