import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { currentPath, openApp, press, restartApp, setOnline } from '../support/app';
import { camera } from '../support/device/camera';
import { disk } from '../support/device/fileSystem';
import { network } from '../support/device/network';

// Jest cannot run import(). What it loads here is the real analyzer, detector included.
jest.mock('../../services/face/loadAnalyzer', () => ({
  loadAnalyzer: async () => jest.requireActual('../../services/face/analyzer'),
}));

const profileOf = async (shopper) => (await shopper.get('/me/skin-profile')).body;

async function signIn(config, region = 'US') {
  await standIn.seed.config({ faceAnalysisRegions: ['US'], ...config });
  return standIn.signIn({ region });
}

describe('skin profile', () => {
  async function answerLastThree() {
    await press('High', 'radio');
    await press('Next');
    await press('None of these');
    await press('25–34', 'radio');
    await press('Finish');
  }

  test('with pointsActive false, no points are promised or shown', async () => {
    const shopper = await signIn({ pointsActive: false });
    await openApp('/skin', { as: shopper });
    await screen.findByText('Try face analysis');
    expect(screen.queryByText(/points/)).toBeNull();

    await press('Start');
    await press('Oily', 'radio');
    await press('Next');
    await press('None of these');
    await answerLastThree();
    await waitFor(async () => expect((await profileOf(shopper)).completedAt).not.toBeNull());
    await screen.findByText('Oily skin');
    expect(screen.queryByText(/points/)).toBeNull();
  });

  test('a double tap does not answer the next question, and ticks survive a restart', async () => {
    const shopper = await signIn();
    await shopper.patch('/me/skin-profile', { skinType: 'oily' });
    await openApp('/skin', { as: shopper });
    await screen.findByText('1 of 5 questions answered');
    // With nothing awaited between the two taps, no timer can run out on a slow machine.
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    fireEvent.press(screen.getByRole('button', { name: 'None of these' }));
    await press('Acne', 'checkbox');
    await press('Redness', 'checkbox');

    await restartApp('/skin/questions');
    await screen.findByRole('checkbox', { name: 'Acne', checked: true });
    await press('Next');
    await waitFor(async () => expect((await profileOf(shopper)).concerns).toEqual(['acne', 'redness']));
  });

  test('answers given offline survive a restart, resume, and earn 10 points when sent', async () => {
    const shopper = await signIn({ pointsActive: true });
    await openApp('/skin', { as: shopper });
    await screen.findByText('Earn 10 points when you finish');
    await press('Start');
    await press('Dry', 'radio');
    await press('Next');
    await waitFor(async () => expect((await profileOf(shopper)).skinType).toBe('dry'));
    await setOnline(false);
    await press('Acne', 'checkbox');
    await press('Next');
    await screen.findByText('Question 3 of 5');

    await restartApp('/skin');
    await screen.findByText('2 of 5 questions answered');
    await press('Continue');
    await answerLastThree();
    await screen.findByRole('button', { name: 'Age, 25–34' });
    expect(screen.getByText('Not medical advice')).toBeOnTheScreen();

    await setOnline(true);
    await screen.findByText('Skin profile complete. You earned 10 points.');
    expect(await profileOf(shopper)).toMatchObject({
      concerns: ['acne'],
      sensitivity: 'high',
      routineSteps: [],
    });
  });
});

describe('face analysis', () => {
  // Loaded ahead, since Babel can take longer over TensorFlow.js than a screen is waited for.
  beforeAll(() => {
    jest.requireActual('../../services/face/tensorflow').tf.env().set('PROD', true);
    jest.requireActual('../../services/face/analyzer');
  });

  const filesOnDevice = () => [...disk.keys()].filter((uri) => uri.endsWith('.jpg'));
  const writesSent = () =>
    network.requests
      .filter(({ body }) => body !== undefined)
      .map(({ url, body }) => [new URL(url).pathname, body]);

  async function expectNoImageKept() {
    await waitFor(() => expect(filesOnDevice()).toEqual([]));
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toMatch(/[\w+/]{200}|\.jpg/);
  }

  function savePicture(bytes) {
    const file = new File(Paths.cache, 'Camera', 'picture.jpg');
    file.write(bytes);
    return { uri: file.uri, width: 480, height: 640 };
  }

  async function drawing(edit = (image) => image) {
    const { default: sharp } = await global.host.importModule('sharp');
    return edit(sharp(readFileSync('tests/fixtures/drawnFace.svg')))
      .jpeg()
      .toBuffer();
  }

  async function takePhoto(takePicture) {
    const shopper = await signIn();
    camera.takePicture = takePicture;
    await openApp('/skin/face', { as: shopper });
    await screen.findByText('One photo, two hints');
    expect(camera.props).toBeNull();
    await press('I agree, open the camera');
    await press('Take photo');
    return shopper;
  }

  test('acceptance check 10: a photo with no face says so, and nothing is stored', async () => {
    const shoulder = await drawing((image) => image.extract({ left: 0, top: 480, width: 120, height: 160 }));
    const shopper = await takePhoto(async () => savePicture(shoulder));

    await screen.findByText('No face found, try better light');
    expect(camera.props.facing).toBe('front');
    await expectNoImageKept();
    expect(writesSent()).toEqual([]);
    expect(await profileOf(shopper)).toMatchObject({ faceTraits: null, updatedAt: null });
  });

  test('only the accepted trait leaves the device, never offline, and it can be erased', async () => {
    const face = await drawing();
    const shopper = await takePhoto(async () => savePicture(face));
    await screen.findByText('Your hints');
    expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
    expect(filesOnDevice()).toEqual([]);

    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    await setOnline(true);
    await press('Keep the redness hint', 'checkbox');
    await press('Accept');
    await screen.findByText('Saved to your skin profile');
    expect(writesSent()).toEqual([['/api/v1/me/face-traits', '{"oiliness":"low"}']]);
    await expectNoImageKept();

    await press('Erase traits');
    await press('Erase');
    await waitFor(async () => expect((await profileOf(shopper)).faceTraits).toBeNull());
  });

  test("poor light gives can't tell, with nothing to accept", async () => {
    const dimFace = await drawing((image) => image.linear(0.36, 0));
    await takePhoto(async () => savePicture(dimFace));
    expect(await screen.findAllByText("Can't tell")).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();

    await press('Discard');
    await waitFor(() => expect(currentPath()).toBe('/skin'));
    expect(writesSent()).toEqual([]);
  });

  test('the files are deleted when the capture, the shrinking or the decoding fails', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    async function expectFailure(cause) {
      const error = expect.objectContaining({ message: expect.stringMatching(cause) });
      await waitFor(() => expect(logError).toHaveBeenCalledWith('[face]', error));
      await screen.findByText("The photo couldn't be analyzed. Try again.");
      await expectNoImageKept();
    }

    await takePhoto(async () => {
      savePicture('half a picture');
      throw new Error('The disk is full');
    });
    await expectFailure(/disk is full/);

    camera.takePicture = async () => savePicture('not a picture');
    await press('Take photo');
    await expectFailure(/unsupported image format/);

    const brokenCopy = new File(Paths.cache, 'ImageManipulator', 'copy.jpg');
    const saveAsync = async () => (brokenCopy.write('not a JPEG'), brokenCopy);
    const renderAsync = async () => ({ width: 1, height: 1, saveAsync, release() {} });
    jest.spyOn(ImageManipulator, 'manipulate').mockReturnValueOnce({ renderAsync, release() {} });
    await press('Take photo');
    await expectFailure(/SOI not found/);
    logError.mockRestore();
  });

  test('a picture that arrives after the screen has closed is deleted', async () => {
    const face = await drawing();
    let finishCapture;
    await takePhoto(() => new Promise((resolve) => (finishCapture = resolve)));
    await waitFor(() => expect(finishCapture).toBeDefined());
    await press('Close');
    await waitFor(() => expect(camera.props).toBeNull());

    finishCapture(savePicture(face));
    expect(filesOnDevice()).toHaveLength(1);
    await expectNoImageKept();
    expect(writesSent()).toEqual([]);
  });

  test('a picture left by a killed app goes at the next start, and a refused camera explains itself', async () => {
    savePicture('left behind');
    camera.permission = 'denied';
    await openApp('/skin/face', { as: await signIn() });
    await press('I agree, open the camera');
    await screen.findByRole('button', { name: 'Open settings' });
    expect(camera.props).toBeNull();
    await expectNoImageKept();
  });

  test('it is not offered outside the listed regions', async () => {
    await openApp('/skin/face', { as: await signIn({ pointsActive: true }, 'FR') });
    await screen.findByText('Not offered in your region');
    await press('Skin profile');
    await screen.findByText('Earn 10 points when you finish');
    expect(screen.queryByText('Try face analysis')).toBeNull();
  });
});
