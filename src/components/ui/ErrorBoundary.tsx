import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '../../constants/colors';
import { errorText } from '../../services/errorText';
import { Action } from './Action';
import { EmptyState } from './EmptyState';

interface CrashProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function CrashScreen({ title, message, onRetry }: CrashProps): ReactNode {
  return (
    <SafeAreaView edges={['top']} style={styles.statusBar}>
      <View style={styles.page}>
        <ScrollView>
          <EmptyState icon="alert-circle-outline" title={title} advice={message}>
            <Action look="filled" label="Try again" onPress={onRetry} />
          </EmptyState>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

interface State {
  message: string | null;
}

/** Shows a screen's failure in words. Polls and logs run outside the screens, and go on. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { message: null };

  static getDerivedStateFromError(error: unknown): State {
    return { message: errorText(error) };
  }

  override render(): ReactNode {
    const { message } = this.state;
    if (message === null) return this.props.children;
    return (
      <CrashScreen
        title="This screen failed"
        message={message}
        onRetry={() => this.setState({ message: null })}
      />
    );
  }
}

const styles = StyleSheet.create({
  statusBar: { flex: 1, backgroundColor: colors.appBar },
  page: { flex: 1, backgroundColor: colors.page },
});
