import { Image, View } from 'react-native';
import { radius } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';

function initialsOf(name: string) {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, ...others.slice(-1)]
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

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
  return (
    <View aria-hidden style={[styles.avatar, box]}>
      {uri ? (
        <Image source={{ uri }} style={box} />
      ) : (
        // The initials are a picture, which large text doesn't enlarge.
        <AppText
          weight="medium"
          color="onTint"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {initialsOf(name)}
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
