import { Component } from 'react';
import { reportCrash } from '../../crashReports';
import CrashMessage from './CrashMessage';

/** `insideNavigator` says that the navigator outlives the crash, so other screens can be reached. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <CrashMessage
        canLeave={this.props.insideNavigator}
        onRecover={() => this.setState({ crashed: false })}
      />
    );
  }
}
