import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const open = (initialUrl) => renderRouter('./app', { initialUrl });
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const figure = (id) => screen.findByTestId(`value-${id}`);

beforeEach(() => {
  jest.clearAllMocks();
  for (const file of new Directory(Paths.document).list()) file.delete();
  printToFileAsync.mockImplementation(async () => {
    const printed = new File(Paths.cache, 'a1b2.pdf');
    printed.writeSync('%PDF');
    return { uri: printed.uri };
  });
});

test('Home builds no item list, even with a favorite to title', async () => {
  const { CATALOGS } = jest.requireActual('@/lib/modules/registry');
  const lists = CATALOGS.map((catalog) => jest.spyOn(catalog, 'items'));
  const data = [{ itemKey: '/olets?nps=8&nps2=2&type=weld&schedule=STD', at: '' }];
  new File(Paths.document, 'favorites.json').writeSync(JSON.stringify({ version: 1, data }));
  await open('/');
  expect(await screen.findByText('8" × 2" STD')).toBeOnTheScreen();
  for (const list of lists) expect(list).not.toHaveBeenCalled();
});

test('Share prints the datasheet, names the file and hands it to the share sheet, twice over', async () => {
  await open('/flanges?nps=1-1%2F2&class=300');
  for (const times of [1, 2]) {
    await press('Share datasheet');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 612, html: expect.stringContaining('ASME B16.5-2020') }),
  );
  const [uri, options] = shareAsync.mock.calls[1];
  expect(decodeURIComponent(uri)).toMatch(/\/1-1_2in Class 300 weld neck flange RF\.pdf$/);
  expect([new File(uri).textSync(), options.mimeType]).toEqual(['%PDF', 'application/pdf']);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a failed share says so', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await open('/pipe?nps=2');
  await press('Share datasheet');
  expect(await screen.findByText("Couldn't share the datasheet")).toBeOnTheScreen();
});

test('an item enters Recents after two seconds, and a screen reader can delete it', async () => {
  const app = await open('/pipe?nps=2');
  await figure('wall');
  const recents = new File(Paths.document, 'recents.json');
  expect(recents.exists).toBe(false);
  await act(() => jest.advanceTimersByTime(2000));
  expect(recents.textSync()).toContain('/pipe?nps=2&schedule=STD');
  await app.unmount();

  await open('/recents');
  await fireEvent(await screen.findByTestId('list-item'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(screen.queryByTestId('list-item')).toBeNull();
  expect(recents.textSync()).toBe('{"version":1,"data":[]}');
});
