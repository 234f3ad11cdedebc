import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { Button } from './Button';
import { EmptyNotice } from './EmptyNotice';

interface CrashBoundaryProps {
  /** Leaves the broken screen. */
  onLeave?: () => void;
  children: ReactNode;
}

/** Keeps a fault in one screen from taking the app, and the run or workout in progress, with it. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyNotice
          icon="bandage-outline"
          tone="warning"
          title="This screen stopped working"
          message="Your training is safe, and a run or workout in progress carries on."
        >
          <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
          {this.props.onLeave && <Button label="Go back" tone="neutral" onPress={this.props.onLeave} />}
        </EmptyNotice>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
