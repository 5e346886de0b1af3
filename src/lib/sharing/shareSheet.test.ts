import {Share} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {shareSheet} from './shareSheet';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, writeFile: jest.fn(), unlink: jest.fn()},
}));

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('the PNG goes to the cache, is shared as a file, and is removed once the sheet closes', async () => {
  let close;
  const share = jest
    .spyOn(Share, 'share')
    .mockReturnValue(new Promise(resolve => (close = resolve)));
  await shareSheet.share({toDataURL: done => done('iVBO\r\nRw0K')}, 'run.png');
  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/run.png',
    'iVBORw0K',
    'base64',
  );
  expect(share).toHaveBeenCalledWith({url: 'file:///cache/run.png'});
  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
  close();
  await jest.runAllTimersAsync();
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/run.png');
});

test('an image that never answers is a failure', async () => {
  const outcome = shareSheet
    .share({toDataURL() {}}, 'run.png')
    .catch(error => error.message);
  await jest.runAllTimersAsync();
  expect(await outcome).toBe('No answer in time');
  expect(BlobUtil.fs.writeFile).not.toHaveBeenCalled();
});
