import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CloseIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

interface Props {
  message: string;
  onUndo(): void;
  onClose(): void;
}

/** It has no timer: a slow reader keeps the chance to undo. */
export function UndoBar({ message, onUndo, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" testID="undo-bar" style={styles.bar}>
      <AppText size={14} color="card" numberOfLines={2} style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        <Touchable
          label={t('agenda.undo')}
          onPress={() => {
            onUndo();
            onClose();
          }}
          style={styles.undo}
        >
          <AppText size={14} weight="bold" color="tint">
            {t('agenda.undo')}
          </AppText>
        </Touchable>
        <IconButton
          icon={CloseIcon}
          color="card"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  message: { flexGrow: 1, flexBasis: '45%', marginVertical: spacing.sm },
  actions: { flexDirection: 'row' },
  undo: { justifyContent: 'center', paddingHorizontal: spacing.sm },
}));
