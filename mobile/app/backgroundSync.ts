import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { quietly } from '@/services/sync/quietly';
import { openServices } from './openServices';

const TASK = 'field-notices-sync';
/** The shortest that the systems allow. Left out, Android waits a day. */
const INTERVAL_MINUTES = 15;

// Defined as the bundle loads, because the system may start the app for this task with no screen.
defineTask(TASK, async () => {
  const { sync } = await openServices();
  await sync.runInBackground();
  return BackgroundTaskResult.Success;
});

// A phone that forbids background work still syncs whenever the app is open.
void quietly(() => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }))();
