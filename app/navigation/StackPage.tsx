import type { ReactElement, ReactNode } from 'react';

import { BottomBar, type BottomBarProps } from '@/components/ui/BottomBar';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';

import { useStackNavigation } from './routes';

/** A bottom bar whose Back closes the screen, unless `onBack` says otherwise. */
export function StackBottomBar({ onBack, ...barProps }: BottomBarProps): ReactElement {
  const navigation = useStackNavigation();
  return <BottomBar onBack={onBack ?? navigation.goBack} {...barProps} />;
}

interface StackPageProps extends BottomBarProps {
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
