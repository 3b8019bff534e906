import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from '@/component/common/IconButton';

/** A round button for the camera and the viewer, which are black. */
export function DarkButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton ground="bg-charcoal" tone={props.disabled ? 'muted' : 'page'} {...props} />;
}
