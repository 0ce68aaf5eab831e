import { Image, View } from 'react-native';
import { radius } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';

export function Avatar({
  name,
  uri,
  size = 44,
}: {
  name: string;
  uri?: string | null;
  size?: number;
}) {
  const styles = useStyles();
  const box = { width: size, height: size };
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, box]}>
      {uri ? (
        <Image source={{ uri }} style={box} />
      ) : (
        <AppText size={size > 60 ? 24 : 16} weight="medium" color="onTint">
          {initials}
        </AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  avatar: {
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
