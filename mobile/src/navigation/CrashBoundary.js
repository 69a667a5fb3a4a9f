import { Component } from "react";

import CrashScreen from "../screens/common/CrashScreen";

/** Replaces a tree that threw while rendering. React logs the error. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
