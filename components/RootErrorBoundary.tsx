import { Component, type PropsWithChildren, type ReactNode } from "react";
import { ErrorPage } from "./ErrorPage";

type State = { hasCrashed: boolean };

export class RootErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ErrorPage
        reason="crashed"
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
