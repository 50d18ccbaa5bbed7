import { Component } from 'react';
import { services } from '@/src/device/services';
import { queryClient } from '@/src/proxmox/queryClient';
import CrashScreen from '@/src/screens/CrashScreen';

/** Uncaught, a render error would end the app and put its raw message in the crash report. */
export default class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    services.reportError(error);
  }

  recover = () => {
    // A reply that broke one screen would break it again.
    queryClient.removeQueries();
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? <CrashScreen onRecover={this.recover} /> : this.props.children;
  }
}
