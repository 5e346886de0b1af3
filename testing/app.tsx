import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {App} from '../src/App';
import {aDevice, wait} from './device';

Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

export const settle = (ms = 1000) => act(() => wait(ms));

export async function show(device) {
  const runtime = device.launch();
  render(<App runtime={runtime} />);
  await settle(50);
  await settle(50);
  return runtime;
}

export async function openApp(options) {
  const device = aDevice(options);
  return {device, runtime: await show(device)};
}

export async function tap(label) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await settle(50);
  await settle(50);
}

export async function choose(name) {
  fireEvent.press(screen.getByRole('radio', {name}));
  await settle(50);
}

/** What a screen reader says after a tile's label. */
export const spokenValue = label =>
  screen
    .getAllByLabelText(label)
    .at(-1)
    .props.accessibilityValue.text.replace(/\u00a0/g, ' ');
