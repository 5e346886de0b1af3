import {useRef} from 'react';
import type Svg from 'react-native-svg';
import Toast from 'react-native-toast-message';
import {currentTexts} from '../i18n/texts';
import {useRuntime} from './runtime';

export const useRouteMap = () => useRuntime().services.RouteMap;

/** Attach `image` to an SVG; `share` hands it to the share sheet as a PNG. */
export function useImageSharing(fileName: string) {
  const {sharing} = useRuntime().services;
  const image = useRef<Svg>(null);
  const share = () =>
    sharing
      .share(image.current!, fileName)
      .catch(() =>
        Toast.show({type: 'error', text1: currentTexts().t('share.failed')}),
      );
  return {image, share};
}
