import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {GUTTER} from '../themes/layout';
import {Note} from './Notice';

function ToastCard({text1, type, isVisible}: ToastConfigParams<unknown>) {
  useEffect(() => {
    if (isVisible && text1) {
      AccessibilityInfo.announceForAccessibility(text1);
    }
  }, [isVisible, text1]);
  return isVisible && text1 ? (
    <View className="w-11/12 rounded-card border border-line bg-card p-4">
      <Note text={text1} warning={type === 'error'} />
    </View>
  ) : null;
}

const render = (params: ToastConfigParams<unknown>) => (
  <ToastCard {...params} />
);
const CONFIG: ToastConfig = {success: render, error: render};

export function Toasts() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + GUTTER} />;
}
