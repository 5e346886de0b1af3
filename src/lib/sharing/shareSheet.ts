import {Share} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {pngOf, type ImageSharing} from './ImageSharing';

export const shareSheet: ImageSharing = {
  async share(image, fileName) {
    const {fs} = BlobUtil;
    const path = `${fs.dirs.CacheDir}/${fileName}`;
    await fs.writeFile(path, await pngOf(image), 'base64');
    // Not awaited, as the sheet's promise may never settle. The image shows
    // health data, so it is removed once the sheet has closed.
    Share.share({url: `file://${path}`})
      .finally(() => fs.unlink(path))
      .catch(() => {});
  },
};
