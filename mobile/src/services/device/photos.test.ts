import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: jest.requireActual('expo-image-manipulator/src/ImageManipulator.types').SaveFormat,
}));

const picker = jest.mocked(ImagePicker);
const PICKER_RESULT = {
  canceled: false as const,
  assets: [{ uri: 'file:///a.heic', width: 0, height: 0 }],
};

function setPermissions(granted: boolean) {
  const response = { granted } as ImagePicker.PermissionResponse;
  picker.requestCameraPermissionsAsync.mockResolvedValue(response);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(response);
}

function mockDecodedImage(width: number, height: number) {
  const outputFile = new File(Paths.cache, 'resized.jpg');
  outputFile.write(new Uint8Array(1234));
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: outputFile.uri })),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  jest.clearAllMocks();
  picker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  picker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

describe('selectPhotos', () => {
  it.each(['camera', 'gallery'] as const)('returns the URIs from the %s', async (source) => {
    setPermissions(true);

    expect(await devicePhotos.selectPhotos(source, 3)).toEqual({
      status: 'selected',
      uris: ['file:///a.heic'],
    });
  });

  it.each(['camera', 'gallery'] as const)('reports a denied %s permission', async (source) => {
    setPermissions(false);

    expect(await devicePhotos.selectPhotos(source, 3)).toEqual({ status: 'denied' });
  });

  it('passes the limit to the gallery', async () => {
    setPermissions(true);

    await devicePhotos.selectPhotos('gallery', 3);

    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  it('returns no URI when the user cancels', async () => {
    setPermissions(true);
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await devicePhotos.selectPhotos('camera', 1)).toEqual({ status: 'selected', uris: [] });
  });
});

describe('selectPhotos on iOS', () => {
  const PICKER_TRANSITION_MS = 500;

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each(['camera', 'gallery'] as const)('is pending while the %s slides away', async (source) => {
    setPermissions(true);
    const onResolve = jest.fn();

    void devicePhotos.selectPhotos(source, 1).then(onResolve);
    await jest.advanceTimersByTimeAsync(PICKER_TRANSITION_MS);

    expect(onResolve).not.toHaveBeenCalled();
  });
});

describe('takePendingPhotoUris', () => {
  it.each([
    ['a result', PICKER_RESULT, ['file:///a.heic']],
    ['an error', { code: 'E_FAILED', message: 'Failed' }, []],
    ['nothing', null, []],
  ])('handles %s', async (_, result, expectedUris) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await devicePhotos.takePendingPhotoUris()).toEqual(expectedUris);
  });
});

describe('resizePhoto', () => {
  it.each([
    [4032, 3024, [[{ width: 2000 }]]],
    [3024, 4032, [[{ height: 2000 }]]],
    [2000, 1500, []],
    [640, 480, []],
  ])('limits the longest side of %dx%d without enlarging', async (width, height, expectedCalls) => {
    const { context } = mockDecodedImage(width, height);

    await devicePhotos.resizePhoto('file:///a.heic');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('encodes a JPEG at quality 0.8', async () => {
    const { image } = mockDecodedImage(640, 480);

    await devicePhotos.resizePhoto('file:///a.heic');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('measures the encoded file', async () => {
    mockDecodedImage(640, 480);

    expect(await devicePhotos.resizePhoto('file:///a.heic')).toMatchObject({ byteCount: 1234 });
  });

  it('releases the native context when decoding fails', async () => {
    const { context } = mockDecodedImage(640, 480);
    context.renderAsync.mockRejectedValue(new Error('Not an image'));

    await expect(devicePhotos.resizePhoto('file:///a.txt')).rejects.toThrow('Not an image');

    expect(context.release).toHaveBeenCalled();
  });
});
