import { memoryStorage } from '@/test/memory-storage';
import { comparisonChanged } from './comparison';
import { itemSelected } from './selections';
import { settingsChanged } from './settings';
import { createStore } from './store';

const DEFAULTS = { unit: 'in', sizeLabel: 'NPS', fractionDefault: false };
const setAside = (storage) =>
  [...storage.files].filter(([name]) => name.includes('damaged')).map(([, text]) => text);

test('settings, wheels and the comparison survive a restart, and starting writes nothing', () => {
  const storage = memoryStorage();
  const store = createStore(storage);
  expect(storage.files.size).toBe(0);
  store.dispatch(settingsChanged({ unit: 'mm' }));
  store.dispatch(itemSelected({ module: 'pipe', link: '/pipe?nps=8&schedule=80' }));
  store.dispatch(comparisonChanged({ nps: '8', schedules: ['40', '80'] }));
  expect(createStore(storage).getState()).toMatchObject({
    settings: { ...DEFAULTS, unit: 'mm' },
    selections: { pipe: '/pipe?nps=8&schedule=80' },
    comparison: { nps: '8', schedules: ['40', '80'] },
  });
  expect(setAside(storage)).toEqual([]);
});

test.each([
  '',
  'not json',
  'null',
  '[1]',
  '{"version":1,"data":7}',
  '{"version":1,"data":{"unit":"cubits"}}',
])('the settings file %j gives defaults and is set aside', (text) => {
  const storage = memoryStorage({ settings: text });
  const store = createStore(storage);
  expect(store.getState().settings).toEqual(DEFAULTS);
  store.dispatch(settingsChanged({ unit: 'mm' }));
  expect(setAside(storage)).toEqual([text]);
});

test('a file that is older than one of its fields is healthy', () => {
  const storage = memoryStorage({ settings: '{"version":1,"data":{"sizeLabel":"DN","unit":"mm"}}' });
  expect(createStore(storage).getState().settings).toEqual({ ...DEFAULTS, unit: 'mm', sizeLabel: 'DN' });
  expect(setAside(storage)).toEqual([]);
});

test('a damaged file keeps its valid entries', () => {
  const storage = memoryStorage({ settings: '{"version":1,"data":{"unit":"mm","sizeLabel":"D' });
  createStore(storage);
  expect(createStore(storage).getState().settings).toEqual({ ...DEFAULTS, unit: 'mm' });
});

test('a file from a newer version is left untouched', () => {
  const text = '{"version":2,"data":{"unit":"mm"}}';
  const storage = memoryStorage({ settings: text });
  const store = createStore(storage);
  store.dispatch(settingsChanged({ sizeLabel: 'DN' }));
  expect([...storage.files]).toEqual([['settings', text]]);
  expect(store.getState().view.toast.message).toBe("Couldn't save");
});

test('a write is retried once; a second failure shows a toast and keeps the change', () => {
  const storage = memoryStorage();
  const fail = () => {
    throw new Error('Disk full');
  };
  const write = jest.spyOn(storage, 'write').mockImplementationOnce(fail);
  const store = createStore(storage);
  store.dispatch(settingsChanged({ unit: 'mm' }));
  expect([storage.files.size, store.getState().view.toast]).toEqual([1, undefined]);
  write.mockImplementation(fail);
  store.dispatch(settingsChanged({ sizeLabel: 'DN' }));
  expect(write).toHaveBeenCalledTimes(4);
  expect(store.getState()).toMatchObject({
    settings: { sizeLabel: 'DN' },
    view: { toast: { message: "Couldn't save" } },
  });
});
