import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
const announced = () => announce.mock.calls.map(([words]) => words);
const open = (initialUrl) => renderRouter('./app', { initialUrl });

/** A change is announced on iOS. On Android it is left to a live region, so that it is not said twice. */
function expectSpoken(words) {
  let region = screen.getByText(words);
  while (region && !region.props['aria-live']) region = region.parent;
  expect(region).toMatchObject({ type: 'View', props: { 'aria-live': 'polite', collapsable: false } });
  expect(announced().includes(words)).toBe(Platform.OS === 'ios');
}

beforeEach(() => announce.mockClear());

test('a calculator result is spoken', async () => {
  await open('/calculator');
  for (const name of ['2', '+', '3', '=']) await userEvent.press(await screen.findByRole('button', { name }));
  expectSpoken('5"');
});

test('a field is quiet at first, and speaks its error', async () => {
  await open('/pipe-length?nps=2&schedule=STD');
  const field = await screen.findByLabelText('Length');
  expect(announced()).toEqual([]);
  await fireEvent.changeText(field, '1/0');
  expectSpoken('A fraction cannot have 0 below the line');
});

test('a message is spoken once as it appears', async () => {
  await open('/favorites');
  expect(announced()).toEqual(['No favorites yet — tap ☆ on any item']);
});
