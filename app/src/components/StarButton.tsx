import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { StarIcon } from '../assets/icons';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectIsStarred, setStar } from '../shared/redux/stars';
import { useColors } from '../styles/theme';
import { Touchable } from './Touchable';

interface Props {
  id: string;
  title: string;
  style?: StyleProp<ViewStyle>;
  onToggled?(starred: boolean): void;
}

/** A list reuses its rows, and most keep the same star. */
const Star = memo(StarIcon);

export function StarButton({ id, title, style, onToggled }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const starred = useAppSelector(state => selectIsStarred(state, id));
  return (
    <Touchable
      testID="star"
      role="checkbox"
      aria-checked={starred}
      label={t('entry.star', { title })}
      onPress={() => {
        dispatch(setStar(id, !starred));
        onToggled?.(!starred);
      }}
      style={[styles.button, style]}
    >
      <Star
        size={24}
        color={starred ? colors.accent : colors.secondary}
        fill={starred ? colors.accent : 'none'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
