import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  detail?: string | false | null;
  detailLines?: number;
  children?: ReactNode;
}

/** The words in the middle of a row, which take the width that its icons leave. */
export function RowText({ title, detail, detailLines, children }: Props) {
  return (
    <View style={styles.words}>
      <AppText weight="medium">{title}</AppText>
      {detail ? (
        <AppText size={14} color="secondary" numberOfLines={detailLines}>
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
