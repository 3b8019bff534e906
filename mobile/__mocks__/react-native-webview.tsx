import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Draws nothing, and keeps its props for a test to read. */
export const WebView = (props: ViewProps): ReactElement => <View {...props} />;
