import type { ReactElement } from 'react';
import { App } from './App';
import { openServices } from './openServices';

/** The app on real hardware. */
export const Root = (): ReactElement => <App open={openServices} />;
