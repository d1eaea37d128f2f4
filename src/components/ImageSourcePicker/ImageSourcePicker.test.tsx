import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ImageSourcePicker } from '.';
import { pressButton, renderComponent, services } from '../../../dev/testing';

async function renderPicker() {
  const onPick = jest.fn();
  await renderComponent(<ImageSourcePicker onPick={onPick} />);
  return onPick;
}

async function openCamera() {
  const onPick = await renderPicker();
  await pressButton('Take a photo');
  return onPick;
}

it('asks for no permission to open the gallery', async () => {
  const onPick = await renderPicker();

  await pressButton('Choose from photos');

  expect(onPick).toHaveBeenCalledWith(expect.objectContaining({ uri: 'file:///picked.jpg' }));
  expect(services.camera.requestPermission).not.toHaveBeenCalled();
});

it('passes on the compressed photo once it is confirmed', async () => {
  const onPick = await openCamera();
  await pressButton('Take the photo');

  await pressButton('Use photo');

  expect(services.images.compressImage).toHaveBeenCalledWith('file:///camera.jpg');
  expect(onPick).toHaveBeenCalledWith(expect.objectContaining({ uri: 'file:///compressed.jpg' }));
});

it('uses the second photo after a retake', async () => {
  services.PhotoCamera.takePhoto.mockResolvedValueOnce('file:///blurred.jpg');
  await openCamera();
  await pressButton('Take the photo');

  await pressButton('Retake');
  await pressButton('Take the photo');
  await pressButton('Use photo');

  expect(services.images.compressImage.mock.calls).toEqual([['file:///camera.jpg']]);
});

it('disables the shutter until the camera is ready', async () => {
  services.PhotoCamera.startCamera.mockReturnValue(new Promise(() => undefined));

  await openCamera();

  expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeDisabled();
});

it("discards the photo on Android's back button", async () => {
  const onPick = await openCamera();
  await pressButton('Take the photo');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByRole('button', { name: 'Use photo' })).toBeNull();
  expect(onPick).not.toHaveBeenCalled();
});

it.each(['denied', 'blocked'])('leaves the gallery when the camera is %s', async state => {
  services.camera.requestPermission.mockResolvedValue(state);

  await openCamera();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from photos' })).toBeEnabled();
});

it('reports a camera that cannot start', async () => {
  services.PhotoCamera.startCamera.mockRejectedValue(new Error('Camera in use'));

  await openCamera();

  expect(await screen.findByText(/The camera isn’t working/)).toBeOnTheScreen();
});

it('reports a failed capture', async () => {
  services.PhotoCamera.takePhoto.mockRejectedValue(new Error('Capture failed'));
  await openCamera();

  await pressButton('Take the photo');

  expect(await screen.findByText(/The camera isn’t working/)).toBeOnTheScreen();
});

it('reports nothing when the camera is closed during a capture', async () => {
  let rejectCapture;
  services.PhotoCamera.takePhoto.mockReturnValue(
    new Promise((_, reject) => (rejectCapture = reject)),
  );
  await openCamera();
  await pressButton('Take the photo');
  await pressButton('Close');

  await act(async () => rejectCapture(new Error('Camera unmounted')));

  expect(screen.queryByText(/The camera isn’t working/)).toBeNull();
});

it('reports a photo that cannot be compressed', async () => {
  services.images.compressImage.mockResolvedValue({ status: 'failed' });
  await openCamera();
  await pressButton('Take the photo');

  await pressButton('Use photo');

  expect(await screen.findByText(/We couldn’t open that photo/)).toBeOnTheScreen();
});
