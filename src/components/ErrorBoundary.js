import { Component } from 'react';

import EmptyMessage from './EmptyMessage';

/** Replaces a crashed tree with a message. Resetting mounts the children again, so navigation starts at Home. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyMessage
        icon="warning-outline"
        title="Something went wrong"
        message="Your saved chords, songs and settings are safe."
        action={{ title: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
