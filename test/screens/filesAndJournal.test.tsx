import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { newTrip } from '../support/changes';
import { PNG_BYTES } from '../support/files';
import { renderApp } from './support/renderApp';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function renderTrip(tabName = 'itinerary') {
  const { fields } = newTrip({ endDate: '2027-04-05' });
  return renderApp({
    arrange: ({ write }) => ({ path: `trips/${write.create('trip', fields)}/${tabName}` }),
  });
}

async function takePhoto() {
  await pressButton('Attach to Day 1');
  await pressButton('Take a photo');
}

async function renderPhotoSheet() {
  const { files } = await renderTrip();
  const photo = {
    uri: files.createTemporaryFile(PNG_BYTES),
    name: 'IMG_7.HEIC',
    mime: 'image/heic',
  };
  jest.spyOn(files.picker, 'pick').mockResolvedValue([photo]);
  await takePhoto();
  await pressButton('IMG_7.jpg, Upload pending');
  return files;
}

test('a denied camera permission links to the system settings', async () => {
  const { files } = await renderTrip();
  jest.spyOn(files.picker, 'pick').mockResolvedValue('denied');
  await takePhoto();
  await pressButton('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a HEIC photo from the camera opens as a JPEG', async () => {
  const files = await renderPhotoSheet();
  const openViewer = jest.spyOn(files.sharing, 'open');
  await pressButton('Open');
  await screen.findByRole('button', { name: 'Open' });
  expect(openViewer.mock.lastCall).toMatchObject([{ name: 'IMG_7.jpg', mime: 'image/jpeg' }]);
});

test('only iOS hides the attachment sheet while a system sheet is open', async () => {
  const files = await renderPhotoSheet();
  let closeViewer;
  jest
    .spyOn(files.sharing, 'open')
    .mockReturnValue(new Promise((resolve) => (closeViewer = resolve)));
  await pressButton('Open');
  expect(screen.queryAllByRole('button', { name: 'Open' })).toHaveLength(
    Platform.OS === 'ios' ? 0 : 1
  );
  closeViewer();
  expect(await screen.findByRole('button', { name: 'Open' })).toBeTruthy();
});

test('closing the journal sheet saves the pending text', async () => {
  await renderTrip('journal');
  await pressButton('Write about this day');
  fireEvent.changeText(await screen.findByLabelText('Journal entry'), 'Mist over the river.');
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: 'Mist over the river.' })).toBeTruthy();
});
