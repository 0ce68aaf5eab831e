import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningIcon } from '../assets/icons';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props {
  children: ReactNode;
  /** Whether the children bring their own header, which the message then needs too. */
  header?: boolean;
}

function Failed({ header, onRetry }: { header?: boolean; onRetry(): void }) {
  const { t } = useTranslation();
  const message = (
    <EmptyState
      icon={WarningIcon}
      title={t('common.screenFailed')}
      message={t('common.screenFailedHelp')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
  return header ? (
    <Screen title={t('common.appName')}>{message}</Screen>
  ) : (
    message
  );
}

/** Keeps a screen that fails to load or draw from taking the rest of the app with it. */
export class Contained extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? (
      <Failed
        header={this.props.header}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
