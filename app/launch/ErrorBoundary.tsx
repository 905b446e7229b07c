import { Component, type ReactNode } from 'react';

import { ExportButton } from '@/app/settings/ExportButton';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { BottomBar } from '@/components/ui/BottomBar';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';

interface ErrorBoundaryProps {
  /** The label of the button that mounts `children` again. */
  resetLabel: string;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    const resetButton = (
      <Button
        variant="filled"
        label={this.props.resetLabel}
        onPress={() => this.setState({ hasError: false })}
      />
    );
    return (
      <Page footer={<BottomBar mainAction={resetButton} />}>
        <Heading metadata="Something went wrong" title="This screen could not open" />
        <Text>
          Everything you saved is still on this phone. If this keeps happening, export a copy to
          keep it safe.
        </Text>
        <Spacer />
        <ExportButton />
      </Page>
    );
  }
}
