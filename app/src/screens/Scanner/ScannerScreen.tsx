import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sessionOfQrPayload } from '@congress/core/programme/qrPayload';
import { ScanIcon } from '../../assets/icons';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { openSettings, QrCamera } from '../../shared/services/scanner';
import type { CameraFault } from '../../shared/services/scanner/types';
import { useInForeground } from '../../shared/utils/useInForeground';
import { radius } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

const FINDER = 240;

export default function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const programme = useAppSelector(selectProgramme);
  const isShown = useInForeground('background');
  const [fault, setFault] = useState<CameraFault | null>(null);
  const [rejected, setRejected] = useState(false);
  const opened = useRef(false);

  function open(payload: string) {
    if (!programme || opened.current) {
      return;
    }
    const session = sessionOfQrPayload(programme, payload);
    setRejected(!session);
    if (session) {
      opened.current = true;
      navigation.replace('Session', { id: session.id });
    }
  }

  if (fault) {
    return (
      <Screen title={t('menu.Scanner')} scroll>
        <EmptyState
          icon={ScanIcon}
          title={t(`scanner.${fault}`)}
          message={t(`scanner.${fault}Help`)}
        />
        {fault === 'denied' && openSettings && (
          <Button label={t('scanner.openSettings')} onPress={openSettings} />
        )}
        <Button
          kind="secondary"
          label={t('common.retry')}
          onPress={() => setFault(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('menu.Scanner')}>
      <Banner
        tone={rejected ? 'danger' : 'info'}
        message={t(rejected ? 'scanner.rejected' : 'scanner.aim')}
      />
      <View style={styles.camera}>
        {isShown && <QrCamera onCode={open} onFault={setFault} />}
        <View style={styles.overlay}>
          <View style={[styles.finder, rejected && styles.rejected]} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  camera: { flex: 1, backgroundColor: colors.ink },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  finder: {
    width: FINDER,
    height: FINDER,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.paper,
  },
  rejected: { borderColor: colors.danger },
}));
