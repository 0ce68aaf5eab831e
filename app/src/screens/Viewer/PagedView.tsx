import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackIcon, ForwardIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/Loading';
import { ZoomView } from '../../components/ZoomView';
import type { Size } from '../../shared/utils/zoom';
import { spacing } from '../../styles/spacing';

export type DrawnPage = Size & { uri: string };

interface Props {
  page: DrawnPage | null;
  number: number;
  total: number;
  onTurn(number: number): void;
}

export function PagedView({ page, number, total, onTurn }: Props) {
  const { t } = useTranslation();
  const label = t('viewer.page', { number, total });
  return page ? (
    <>
      <ZoomView key={number} uri={page.uri} label={label} size={page} />
      <View style={styles.pager}>
        <IconButton
          icon={BackIcon}
          label={t('viewer.previous')}
          disabled={number === 1}
          onPress={() => onTurn(number - 1)}
        />
        <AppText>{label}</AppText>
        <IconButton
          icon={ForwardIcon}
          label={t('viewer.next')}
          disabled={number === total}
          onPress={() => onTurn(number + 1)}
        />
      </View>
    </>
  ) : (
    <Loading />
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
});
