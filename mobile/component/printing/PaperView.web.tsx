import type { ReactElement } from 'react';
import type { PaperViewProps } from './PaperViewProps';

export function PaperView({ printout, label, scale }: PaperViewProps): ReactElement {
  return (
    <iframe
      title={label}
      srcDoc={printout.html}
      tabIndex={-1}
      scrolling="no"
      style={{
        ...printout.screen,
        position: 'absolute',
        border: 0,
        transform: `scale(${scale})`,
        transformOrigin: 'top left',
      }}
    />
  );
}
