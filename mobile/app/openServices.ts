import { createServices, type Services } from './createServices';
import { openDevice } from './openDevice';

let opening: Promise<Services> | undefined;

/** One set for the whole process, so that screens and background work share a database connection. */
export function openServices(): Promise<Services> {
  opening ??= openDevice()
    .then(createServices)
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}
