import Sparkles from 'lucide-react-native/icons/sparkles';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyState, IconIllustration } from '@/components/ui/empty-state';

import { Screen } from './screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw with a recovery screen. Restarting remounts the tree and touches no stored data. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          illustration={<IconIllustration icon={Sparkles} />}
          title="Something went wrong"
          description="Your kits, captures, Moments and palettes are safe on this device."
          action={{ label: 'Back to the canvas', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
