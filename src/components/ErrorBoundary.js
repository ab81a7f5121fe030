import {Component} from 'react';

/** Draws `Fallback` in place of children that failed to render. */
export default class ErrorBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  render() {
    const {Fallback, children} = this.props;
    const {error} = this.state;
    if (!error) {
      return children;
    }
    return (
      <Fallback error={error} onRecover={() => this.setState({error: null})} />
    );
  }
}
