import { Component, type ReactNode } from 'react';

import { causeOf } from '@/planner/cause';
import { Button } from '@/ui/Button';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

import { Interruption } from '../layout/Interruption';

type Props = { children: ReactNode };
type State = { cause: string | null };

/** Only the screens are lost. The runtime, which holds the draft, runs on outside React. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { cause: null };

  static getDerivedStateFromError(error: unknown): State {
    return { cause: causeOf(error) };
  }

  render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <ThemeProvider>
        <Interruption
          title="This screen could not be drawn"
          text="Everything you wrote is kept. Retry takes you back to it."
          detail={cause}
        >
          <Button text="Retry" surface="primary" onPress={() => this.setState({ cause: null })} />
        </Interruption>
      </ThemeProvider>
    );
  }
}
