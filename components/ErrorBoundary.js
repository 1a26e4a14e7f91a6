import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { createLogger } from '../utils/logger';
import { colors } from '../utils/theme';
import EmptyState from './EmptyState';
import Text from './Text';

const log = createLogger('render');

/** Keeps a fault while drawing from blanking the app, and offers to draw again. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error, { componentStack }) {
    log.error(error, componentStack);
    this.props.onError?.();
  }

  retry = () => this.setState({ error: null });

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <View style={[styles.page, this.props.style]}>
        <EmptyState
          icon="bandage-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ title: t('common.retry'), onPress: this.retry }}
        >
          {__DEV__ && <Text variant="captionSmall">{String(error)}</Text>}
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
