import {Modal, StyleSheet, View} from 'react-native';
import {PaletteVariables} from '../themes/PaletteVariables';
import {Button} from './Button';
import {Card} from './Card';

interface Props {
  question: string;
  confirm: string;
  cancel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost. Render it only while it asks. */
export function Question({
  question,
  confirm,
  cancel,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Modal transparent aria-label={question} onRequestClose={onCancel}>
      <PaletteVariables>
        <View
          style={StyleSheet.absoluteFill}
          className="bg-onGradient opacity-70"
        />
        <View className="flex-1 justify-center p-6">
          <Card title={question}>
            <Button kind="destructive" label={confirm} onPress={onConfirm} />
            <Button label={cancel} onPress={onCancel} />
          </Card>
        </View>
      </PaletteVariables>
    </Modal>
  );
}
