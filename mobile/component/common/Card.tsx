import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...view }: ViewProps): ReactElement {
  return (
    <View {...view} className={`gap-3 rounded-2xl border border-line bg-page p-4 ${className}`} />
  );
}
