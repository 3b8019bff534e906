import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { PaperViewProps } from './PaperViewProps';

/** The page's own viewport width makes the web view fit it to whatever width it is given. */
export function PaperView({ printout, label }: PaperViewProps): ReactElement {
  return (
    <WebView
      // The fit is worked out once for each web view.
      key={printout.screen.width}
      aria-label={label}
      source={{ html: printout.html }}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      // Android would otherwise enlarge the text, and the paper would differ from its preview.
      textZoom={100}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      showsVerticalScrollIndicator={false}
    />
  );
}
