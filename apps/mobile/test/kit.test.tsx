import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { Platform } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { showToast } from '@/store/toastStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FailedView } from '@/ui/FailedView';
import { FieldError } from '@/ui/FieldError';
import { FoldAway } from '@/ui/FoldAway';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { scrollToFirstError } from '@/ui/scrollToError';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { SwipeRow } from '@/ui/swipe/SwipeRow';
import { Text } from '@/ui/Text';
import { ToastSlot } from '@/ui/ToastSlot';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => jest.useFakeTimers());

test('TalkBack’s live regions are views that Android does not flatten', async () => {
  showToast('Flight saved');
  await renderAsync(
    <>
      <ToastSlot />
      <Notice message="Offline" />
      <FieldError message="Enter a name" />
      <FailedView title="Not loaded" message="No signal" onRetry={jest.fn()} />
    </>,
  );
  for (const words of ['Flight saved', 'Offline', 'Enter a name', 'Not loaded']) {
    let view = screen.getByText(words);
    while (!view.props['aria-live']) view = view.parent;
    expect(view.props.collapsable).toBe(false);
  }
});

test('TalkBack stops on the words in a labelled group, and hears a status change', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await renderAsync(
    <Card role="group" aria-label="Status">
      <Text>Expired</Text>
      <Text aria-live="polite">3 selected</Text>
      <Row testID="outlook" role="status" aria-label="Status today" />
      <Button label="Log flight" />
    </Card>,
  );
  platform.restore();
  expect(screen.getByText('Expired')).toHaveProp('screenReaderFocusable', true);
  expect(screen.getByText('Log flight')).toHaveProp('screenReaderFocusable', false);
  expect(screen.getByText('3 selected')).toHaveProp('accessibilityLiveRegion', 'polite');
  expect(screen.queryByLabelText('Status today')).toBeNull();
  expect(screen.getByTestId('outlook').props).toMatchObject({
    'aria-live': 'polite',
    collapsable: false,
  });
});

// A box whose text arrives a commit late is first put back to the old text, which moves the cursor.
test('a box in a sheet gets its new text in the same commit as the key', async () => {
  const onCommit = jest.fn();
  function Search() {
    const [typed, setTyped] = useState('');
    return (
      <Sheet title="Hand over" onClose={jest.fn()}>
        <SearchField label="Find" value={typed || 'a'} onChangeText={setTyped} />
      </Sheet>
    );
  }
  await renderAsync(
    <Profiler id="sheet" onRender={onCommit}>
      <Search />
    </Profiler>,
  );
  onCommit.mockClear();
  fireEvent.changeText(screen.getByLabelText('Find'), 'ab');
  expect(screen.getByLabelText('Find')).toHaveDisplayValue('ab');
  expect(onCommit).toHaveBeenCalledTimes(1);
});

test('a reused row is replaced only if it had been swiped open', async () => {
  const row = (id) => (
    <SwipeRow itemId={id} actions={[]}>
      <Text>{id}</Text>
    </SwipeRow>
  );
  const swipeable = () => screen.UNSAFE_getByType(Swipeable);
  await renderAsync(row('a'));
  const first = swipeable();
  await screen.rerenderAsync(row('b'));
  expect(swipeable() === first).toBe(true);

  act(() => first.props.onSwipeableWillOpen());
  await screen.rerenderAsync(row('c'));
  expect(swipeable() === first).toBe(false);
});

test('each failed save opens the fold that hides its error, and no other', async () => {
  await renderAsync(
    <Sheet title="Edit" onClose={jest.fn()} footer={<Button label="Save" />}>
      <FoldAway title="Options">
        <FieldError message="Enter the days" />
      </FoldAway>
      <FoldAway title="Notes">
        <FieldError message={undefined} />
      </FoldAway>
    </Sheet>,
  );
  for (let save = 0; save < 2; save += 1) {
    expect(screen.queryByText('Enter the days')).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await act(() => jest.advanceTimersByTimeAsync(200));
    expect(screen.getByText('Enter the days')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Notes' })).toBeCollapsed();
    fireEvent.press(screen.getByRole('button', { name: 'Options' }));
  }
});

test('a phone centres the topmost error', async () => {
  const scrollTo = jest.fn();
  const viewport = { measureInWindow: (tell) => tell(0, 100, 390, 600) };
  const scroll = { current: { scrollTo, getNativeScrollRef: () => viewport } };
  const errorAt = (top) => ({
    scroll,
    view: {
      current: {
        measureInWindow: (tell) => tell(0, top + 100, 390, 18),
        measureLayout: (_, tell) => tell(0, top, 390, 18),
      },
    },
  });
  await scrollToFirstError([errorAt(1400), errorAt(900)], true);
  expect(scrollTo.mock.calls).toEqual([[{ y: 600, animated: true }]]);
});
