import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Image, Linking, Text } from 'react-native';
import { StackFrame } from '@/app/StackFrame';
import { evidenceScreens } from '@/component/evidence/screens';
import { LocalQueries } from '@/context/LocalQueries';
import { ServicesContext } from '@/context/ServicesContext';
import { addClip, addPhoto } from '../../../testing/evidence/addEvidence';
import { fillTestDraft, issueTestNotice } from '../../../testing/recording/issueTestNotice';
import { readyPhone } from '../../../testing/recording/readyPhone';

const Elsewhere = ({ route }) => <Text>At {route.name}</Text>;
const NEIGHBOURS = { Tabs: Elsewhere, Details: Elsewhere, Review: Elsewhere, Print: Elsewhere };

let device, services;
beforeEach(async () => {
  ({ device, services } = await readyPhone());
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation((_, __, done) => done(8, 6));
});

/** Opens a stack of screens over Home, each with the same parameters. */
function open(names, params) {
  const routes = [{ name: 'Tabs' }, ...names.map((name) => ({ name, params }))];
  render(
    <ServicesContext value={services}>
      <LocalQueries>
        <StackFrame screens={{ ...NEIGHBOURS, ...evidenceScreens }} initialState={{ routes }} />
      </LocalQueries>
    </ServicesContext>,
  );
}

const button = (name) => screen.findByRole('button', { name, disabled: false });
const press = async (name) => void fireEvent.press(await button(name));
const blankDraft = async (category = 'vehicle') => (await services.startDraft.blank(category)).id;
async function savedLabels(noticeId) {
  await act(() => services.evidence.idle());
  return (await services.evidence.overview(noticeId)).photos.map(({ label }) => label);
}

test('Take photo, the shutter and Review are enough, even if the camera is slow', async () => {
  const noticeId = await blankDraft();
  let finishShot;
  jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockImplementationOnce(() => new Promise((resolve) => (finishShot = resolve)));
  open(['Evidence'], { noticeId });
  await press('Take photo');
  await press('Shutter');
  await press('Review');
  await waitFor(() => expect(finishShot).toBeDefined());
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  expect(screen.queryByText('At Review')).toBeNull();

  finishShot({ uri: await device.evidence.shoot() });
  await screen.findByText('At Review');
  expect(await savedLabels(noticeId)).toEqual(['plate']);
});

test('labels move on by themselves, and a ranger can choose another', async () => {
  const noticeId = await blankDraft('animal');
  open(['Details', 'Camera'], { noticeId });
  await press('Shutter');
  await screen.findByText('1 of 20');
  await button('Shutter');
  expect(screen.getByRole('radio', { name: 'Tag' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Location' }));
  await press('Shutter');
  await screen.findByText('2 of 20');
  await press('Shutter');
  await screen.findByText('3 of 20');

  // Opened before the details were filled in, the camera leads back to them.
  await press('Done');
  await screen.findByText('At Details');
  expect(await savedLabels(noticeId)).toEqual(['animal', 'location', null]);
});

test('the torch and zoom reach the camera', async () => {
  open(['Camera'], { noticeId: await blankDraft() });
  await press('Zoom in');
  fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
  expect(screen.getByTestId('viewfinder').props).toMatchObject({ enableTorch: true, zoom: 0.2 });
});

test('a photo of the notice in place returns to Print by itself', async () => {
  const { id: noticeId } = await issueTestNotice(device, services, { category: 'person' });
  open(['Print', 'Camera'], { noticeId, label: 'service' });
  await press('Shutter');
  await screen.findByText('At Print');
  expect(await savedLabels(noticeId)).toEqual(['service']);
});

test('a failed shot and a failed save are each reported, and Retry keeps the photo', async () => {
  const noticeId = await blankDraft();
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockRejectedValueOnce(new Error('Busy'));
  jest.spyOn(device.evidence.darkroom, 'develop').mockRejectedValueOnce(new Error('No memory'));
  open(['Camera'], { noticeId });
  await press('Shutter');
  await screen.findByText("The camera didn't take that photo. Try again.");
  await press('Shutter');
  await screen.findByText('1 photo was not saved');
  await press('Retry');
  await button('Last photo');
  expect(await savedLabels(noticeId)).toEqual(['plate']);
});

test('a denied camera links to Settings, and recovers on return', async () => {
  Object.assign(device.evidence, { allowed: { camera: 'undetermined' }, answer: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockImplementation(async () => {
    device.evidence.allowed.camera = 'granted';
  });
  open(['Camera'], { noticeId: await blankDraft() });
  await screen.findByText('Camera needed for evidence');
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await button('Shutter');
  expect(screen.queryByText('Camera needed for evidence')).toBeNull();
});

test("a draft's photo is removed only after confirming, by a long press or in the viewer", async () => {
  const noticeId = await blankDraft();
  for (const label of ['plate', 'sign']) await addPhoto(device, services, noticeId, { label });
  open(['Evidence'], { noticeId });
  fireEvent(await button('Photo 1, Plate'), 'longPress');
  await press('Cancel');
  expect(await savedLabels(noticeId)).toEqual(['plate', 'sign']);

  await press('Photo 2, Sign');
  await press('Remove photo');
  await press('Remove');
  await screen.findByText('1 of 20');
  expect(await savedLabels(noticeId)).toEqual(['plate']);

  fireEvent(await button('Photo 1, Plate'), 'longPress');
  await press('Remove');
  await screen.findByText('No photos yet');
});

test('an issued notice offers no way to remove anything', async () => {
  const { id: noticeId } = await issueTestNotice(device, services);
  await addClip(services, noticeId);
  open(['Evidence'], { noticeId });
  fireEvent(await button('Photo 1'), 'longPress');
  fireEvent(await button('Play clip 1'), 'longPress');
  await press('Photo 1');
  await button('Close');
  expect(screen.queryByRole('button', { name: /Remove/, includeHiddenElements: true })).toBeNull();
});

test('Field failure 23: after a call ends a recording, the clip is listed and plays', async () => {
  open(['Evidence'], { noticeId: await blankDraft('person') });
  await press('Record audio');
  await waitFor(() => expect(device.evidence.take).not.toBeNull());
  device.evidence.take.seconds = 65;
  await screen.findByText('Recording 1:05 of 10:00');
  act(() => device.evidence.take.interrupt());

  await screen.findByText('Clip 1 · 1:05');
  await press('Play clip 1');
  await waitFor(() => expect(device.evidence.playing?.uri).toMatch(/\.m4a$/));
  await press('Stop clip 1');
  await waitFor(() => expect(device.evidence.playing).toBeNull());
});

test('audio is hidden once the microphone is denied', async () => {
  Object.assign(device.evidence, {
    allowed: { camera: 'granted', microphone: 'undetermined' },
    answer: 'denied',
  });
  open(['Evidence'], { noticeId: await blankDraft() });
  await press('Record audio');
  await waitFor(() => expect(screen.queryByText('Audio')).toBeNull());
  expect(device.evidence.take).toBeNull();
});

test('Evidence of a discarded draft goes Home', async () => {
  const noticeId = await fillTestDraft(device, services);
  await services.drafts.discard(noticeId);
  open(['Evidence'], { noticeId });
  expect(await screen.findByText('At Tabs')).toBeOnTheScreen();
});
