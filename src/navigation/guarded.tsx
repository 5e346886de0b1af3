import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Boundary} from '../components/Boundary';
import {Button} from '../components/Button';
import {Message} from '../components/Notice';
import {useStack} from '../hooks/navigation';
import {ScreenData} from '../hooks/ScreenData';
import {useTexts} from '../i18n/texts';

function Crashed({retry}: {retry: () => void}) {
  const {t} = useTexts();
  const stack = useStack();
  return (
    <View className="flex-1 justify-center bg-page p-3">
      <Message
        glyph={CircleAlert}
        title={t('common.crash.title')}
        text={t('common.crash.text')}>
        <Button label={t('common.tryAgain')} onPress={retry} />
        {stack.canGoBack() ? (
          <Button
            kind="plain"
            label={t('common.back')}
            onPress={stack.goBack}
          />
        ) : null}
      </Message>
    </View>
  );
}

const fallback = (retry: () => void) => <Crashed retry={retry} />;

/** The `layout` of a screen that only holds other screens. */
export const bounded = ({children}: {children: ReactElement}) => (
  <Boundary fallback={fallback}>{children}</Boundary>
);

/** A navigator's `screenLayout`: each screen fails alone. */
export const guarded = ({children}: {children: ReactElement}) =>
  bounded({children: <ScreenData>{children}</ScreenData>});
