import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseIcon } from '../assets/icons';
import { CONTENT_WIDTH, radius, spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  visible?: boolean;
  /** Keeps its full height, for content that changes while it is open. */
  tall?: boolean;
}

export function Sheet({
  title,
  onClose,
  children,
  footer,
  visible = true,
  tall,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      visible={visible}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}
        >
          <View style={styles.head}>
            <AppText
              role="heading"
              size={18}
              weight="bold"
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon={CloseIcon}
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.body}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(colors => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '88%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  tall: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  body: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.sm },
}));
