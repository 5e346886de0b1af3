import {Component, type ReactNode} from 'react';

interface Props {
  children: ReactNode;
  fallback: (retry: () => void) => ReactNode;
}

/** Keeps an error in one screen from taking down the others. */
export class Boundary extends Component<Props, {failed: boolean}> {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    return this.state.failed
      ? this.props.fallback(() => this.setState({failed: false}))
      : this.props.children;
  }
}
