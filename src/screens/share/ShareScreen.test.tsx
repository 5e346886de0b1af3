import {screen} from '@testing-library/react-native';
import {Image, Path} from 'react-native-svg';
import {settle, show, tap} from '../../../testing/app';
import {aRun, straightRoute} from '../../../testing/builders';
import {aDevice} from '../../../testing/device';
import {AppleMap} from '../../lib/map/AppleMap';

const mockTakeSnapshot = jest.fn();
jest.mock('react-native-maps', () => ({
  __esModule: true,
  Polyline: 'Polyline',
  default: class extends require('react').Component {
    takeSnapshot = mockTakeSnapshot;
    componentDidMount = () => setTimeout(this.props.onMapReady);
    render = () => this.props.children;
  },
}));

const run = aRun('2027-01-05T07:00', 10, 50, {
  hasRoute: true,
  sourceName: 'A Named Watch',
});
const poster = () => screen.getByLabelText(/^Preview of the image/);

async function openRunImage() {
  const device = Object.assign(
    aDevice({runs: [run], routeOf: () => straightRoute(run)}),
    {RouteMap: AppleMap},
  );
  await show(device);
  await tap('Last run');
  await tap('Share');
  await settle(10_000);
  return device;
}

test("the run image has the map's picture, and not the source's name", async () => {
  mockTakeSnapshot.mockResolvedValue('AAAA\rBBBB');
  await openRunImage();
  expect(mockTakeSnapshot).toHaveBeenCalledWith(
    expect.objectContaining({result: 'base64', region: expect.any(Object)}),
  );
  expect(poster().findByType(Image).props.href.uri).toBe(
    'data:image/png;base64,AAAABBBB',
  );
  expect(
    poster().findAll(node => String(node.props.content).includes('10.00')),
  ).not.toEqual([]);
  expect(
    poster().findAll(node => String(node.props.content).includes('Named')),
  ).toEqual([]);
});

test.each([
  ['fails', () => Promise.reject(new Error('Offline'))],
  ['never answers', () => new Promise(() => {})],
])(
  'when the map %s, the route is shared on a blank ground',
  async (_name, takeSnapshot) => {
    mockTakeSnapshot.mockImplementation(takeSnapshot);
    const device = await openRunImage();
    expect(poster().findAllByType(Image)).toEqual([]);
    expect(poster().findAllByType(Path)).toHaveLength(1);
    await tap('Share image');
    expect(device.sharing.share).toHaveBeenCalledWith(
      expect.anything(),
      'run-2027-01-05.png',
    );
  },
);

test('an image that cannot be made is reported', async () => {
  const device = await openRunImage();
  device.sharing.share.mockRejectedValue(new Error('Disk full'));
  await tap('Share image');
  expect(screen.getByText(/The image could not be made/)).toBeTruthy();
});
