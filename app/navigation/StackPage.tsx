import type { ReactElement, ReactNode } from 'react';

import { BottomBar, type BottomBarProps } from '@/components/ui/BottomBar';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';

import { useStackNavigation } from './routes';

type StackBottomBarProps = Omit<BottomBarProps, 'onBack'>;

/** A bottom bar whose Back closes the screen. */
export function StackBottomBar(barProps: StackBottomBarProps): ReactElement {
  const navigation = useStackNavigation();
  return <BottomBar onBack={navigation.goBack} {...barProps} />;
}

interface StackPageProps extends StackBottomBarProps {
  metadata: string;
  title: string;
  children: ReactNode;
}

/** The layout of a screen that is pushed over the tabs. */
export function StackPage({
  metadata,
  title,
  children,
  ...barProps
}: StackPageProps): ReactElement {
  return (
    <Page footer={<StackBottomBar {...barProps} />}>
      <Heading metadata={metadata} title={title} />
      {children}
    </Page>
  );
}
