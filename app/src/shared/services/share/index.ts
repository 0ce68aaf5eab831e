import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Sharing } from './types';

export const shareFile: Sharing['shareFile'] = async file => {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${file.name}`;
  await ('text' in file
    ? BlobUtil.fs.writeFile(path, file.text, 'utf8')
    : BlobUtil.fs.writeFile(path, file.base64, 'base64'));
  return Share.open({
    url: `file://${path}`,
    type: file.mime,
    failOnCancel: false,
  });
};

export const shareLink: Sharing['shareLink'] = async (title, url) => {
  await Share.open({ title, url, failOnCancel: false });
  return 'shared';
};
