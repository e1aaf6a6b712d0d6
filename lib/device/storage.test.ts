import { Directory, File, Paths } from 'expo-file-system';
import { LISTS } from '@/lib/store/lists';
import { createStore } from '@/lib/store/store';
import { deviceStorage } from './storage';

const link = (nps) => `/pipe?nps=${nps}&schedule=STD`;
const star = (nps) => createStore(deviceStorage).dispatch(LISTS.favorites.actions.added(link(nps)));
const favorites = () =>
  createStore(deviceStorage)
    .getState()
    .favorites.map(({ itemKey }) => itemKey);

const { writeSync } = File.prototype;
const stop = () => {
  throw new Error('The app was stopped');
};
const cutWrite = (length) =>
  jest.spyOn(File.prototype, 'writeSync').mockImplementation(function (text) {
    writeSync.call(this, text.slice(0, length));
    stop();
  });

/** Each way that a save can be cut short: in the draft, before the move, and between its delete and its rename. */
const CUTS = {
  'with the draft empty': () => cutWrite(0),
  'half way through the draft': () => cutWrite(70),
  'before the move': () => jest.spyOn(File.prototype, 'moveSync').mockImplementation(stop),
  'after the old file is deleted': () =>
    jest.spyOn(File.prototype, 'moveSync').mockImplementation((target) => {
      if (target.exists) target.delete();
      stop();
    }),
};

beforeEach(() => {
  jest.restoreAllMocks();
  for (const file of new Directory(Paths.document).list()) file.delete();
});

test('what is written is read back, and leaves no draft', () => {
  expect(deviceStorage.read('favorites')).toBeUndefined();
  star(2);
  star(4);
  expect(favorites()).toEqual([link(4), link(2)]);
  expect(new Directory(Paths.document).list().map((file) => file.name)).toEqual(['favorites.json']);
});

const pairs = Object.keys(CUTS).flatMap((first) => Object.keys(CUTS).map((second) => [first, second]));

test.each(pairs)('no saved favorite is lost when one save stops %s and the next %s', (...cuts) => {
  star(2);
  star(4);
  for (const cut of cuts) {
    const store = createStore(deviceStorage);
    CUTS[cut]();
    store.dispatch(LISTS.favorites.actions.added(link(6)));
    jest.restoreAllMocks();
  }
  expect(favorites()).toEqual(expect.arrayContaining([link(4), link(2)]));
});

test('a damaged file is set aside whole', () => {
  new File(Paths.document, 'favorites.json').writeSync('{"version":1,"da');
  star(2);
  const aside = new Directory(Paths.document).list().find((file) => file.name.includes('damaged'));
  expect(aside.textSync()).toBe('{"version":1,"da');
  expect(favorites()).toEqual([link(2)]);
});
