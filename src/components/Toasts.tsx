import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {GUTTER, TAB_BAR} from '../themes/layout';
import {Note} from './Notice';

function ToastCard({text1, isVisible}: ToastConfigParams<unknown>) {
  return isVisible && text1 ? (
    <View className="w-11/12 rounded-card border border-mark bg-tint p-4">
      <Note text={text1} warning />
    </View>
  ) : null;
}

const render = (params: ToastConfigParams<unknown>) => (
  <ToastCard {...params} />
);
const CONFIG: ToastConfig = {error: render};

export function Toasts() {
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={
        useSafeAreaInsets().bottom + TAB_BAR.margin + TAB_BAR.height + GUTTER
      }
    />
  );
}
