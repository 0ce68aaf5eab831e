import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CloseIcon, SearchIcon } from '../assets/icons';
import { fonts, textScale } from '../styles/fonts';
import { radius, spacing, TARGET } from '../styles/spacing';
import { makeStyles, useColors } from '../styles/theme';
import { IconButton } from './IconButton';

export function SearchField({
  label,
  style,
  ...props
}: TextInputProps & { label: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      <SearchIcon size={20} color={colors.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        {...props}
        style={styles.input}
      />
      {props.value ? (
        <IconButton
          icon={CloseIcon}
          color="secondary"
          label={t('common.clear')}
          onPress={() => props.onChangeText?.('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    fontSize: 16 * textScale,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
