import { Text } from 'react-native';
import { highlight } from '@congress/core/search/highlight';
import type { Term } from '@congress/core/search/words';
import { makeStyles } from '../styles/theme';
import { AppText, type AppTextProps } from './AppText';

/** Text with the words that answer a search marked. */
export function Highlighted({
  text,
  terms,
  ...props
}: AppTextProps & { text: string; terms?: readonly Term[] }) {
  const styles = useStyles();
  return (
    <AppText {...props}>
      {terms
        ? highlight(text, terms).map((run, position) =>
            run.matched ? (
              <Text key={position} style={styles.match}>
                {run.text}
              </Text>
            ) : (
              run.text
            ),
          )
        : text}
    </AppText>
  );
}

const useStyles = makeStyles(colors => ({
  match: { backgroundColor: colors.tint, color: colors.onTint },
}));
