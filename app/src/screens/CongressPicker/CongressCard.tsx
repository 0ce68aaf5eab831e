import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MyCongress } from '@congress/core/contract/congresses';
import { ForwardIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';

interface Props {
  congress: MyCongress;
  isOpen: boolean;
  onPress(): void;
}

export function CongressCard({ congress, isOpen, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { name, startDate, endDate, ticket } = congress;
  return (
    <Touchable testID="congress-row" onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.words}>
          <AppText size={14} weight="medium" color="link">
            {[...new Set([startDate, endDate])].map(format.date).join(' – ')}
          </AppText>
          <AppText size={18} weight="medium">
            {name}
          </AppText>
          <View style={styles.pills}>
            {isOpen && <Pill label={t('picker.current')} />}
            {ticket.status === 'revoked' ? (
              <Pill tone="danger" label={t('errors.ticket_revoked')} />
            ) : (
              <Pill tone="plain" label={t(`roles.${ticket.role}`)} />
            )}
          </View>
        </View>
        <ForwardIcon color={colors.accent} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
