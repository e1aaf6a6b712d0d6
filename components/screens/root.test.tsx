import { act, screen, userEvent } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { useFonts } from 'expo-font';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { loadedPainter, loadPainter } from '@/lib/device/load-painter';
import { DARK } from '@/lib/theme/palette';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () => 'dark',
}));

const open = (initialUrl) => renderRouter('./app', { initialUrl });
const nodes = (isWanted) => screen.container.queryAll(isWanted);
const surfaces = () => screen.queryAllByTestId('scene', { includeHiddenElements: true });

beforeEach(() => useFonts.mockReturnValue([true, null]));

test('the splash stays while the fonts load, and the figures show even if they fail', async () => {
  useFonts.mockReturnValue([false, null]);
  const app = await open('/pipe?nps=2');
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  await app.unmount();

  useFonts.mockReturnValue([false, new Error('No font')]);
  await open('/pipe?nps=2');
  expect(await screen.findByTestId('value-wall')).toHaveTextContent('0.154 in');
  expect(hide).toHaveBeenCalled();
});

test.each([
  ['a built app', false, ['light']],
  ['Expo Go', true, []],
])('in %s, screens ask for the status bar only as they may', async (_, isExpoGo, styles) => {
  isRunningInExpoGo.mockReturnValue(isExpoGo);
  await open('/settings');
  expect(nodes(({ props }) => props.statusBarStyle).map(({ props }) => props.statusBarStyle)).toEqual(styles);
});

test('in dark mode, everything behind a screen is dark', async () => {
  await open('/settings');
  const behind = [];
  for (let node = screen.getByText('Settings'); node; node = node.parent)
    behind.push(StyleSheet.flatten([node.props.style, node.props.contentStyle])?.backgroundColor);
  expect(new Set(behind.filter(Boolean))).toEqual(new Set([DARK.bar, DARK.ground]));
});

test('a deep stack holds surfaces for its top two screens, and gets them back on the way out', async () => {
  await open('/pipe?nps=2');
  for (const nps of [3, 4, 6]) await act(() => router.push(`/pipe?nps=${nps}`));
  expect(surfaces()).toHaveLength(2);
  await act(() => router.dismissAll());
  expect(surfaces()).toHaveLength(1);
});

test('if the painter fails the figures still show, and the next scene tries again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const painter = loadedPainter();
  loadedPainter.mockReturnValue(undefined);
  loadPainter.mockRejectedValue(new Error('No font'));
  await open('/pipe?nps=2');
  expect(await screen.findByText("Couldn't show the drawing")).toBeOnTheScreen();
  expect(screen.getByTestId('value-wall')).toHaveTextContent('0.154 in');

  loadPainter.mockResolvedValue(painter);
  await userEvent.press(screen.getByTestId('drawing'));
  expect(await screen.findByTestId('scene')).toBeOnTheScreen();
});
