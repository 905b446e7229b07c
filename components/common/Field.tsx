import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@/constants/layout';

import { ErrorNotice } from './Notice';
import { Text } from './Text';

/** The props that every form control shares. */
export interface ControlProps<Value> {
  label: string;
  value: Value;
  error?: string;
  onChange(value: NonNullable<Value>): void;
}

interface FieldLayoutProps {
  label: string;
  error?: string;
  /** For the main question of a screen. */
  isProminent?: boolean;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, error, isProminent, children }: FieldLayoutProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text size={isProminent ? 'heading' : 'body'} isStrong={isProminent}>
        {label}
      </Text>
      {children}
      <ErrorNotice message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: GAP, paddingTop: GAP / 2 } });
