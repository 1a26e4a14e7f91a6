import { fireEvent, render, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { useState } from 'react';
import { Image } from 'react-native';
import ConfirmSheet from '../../components/ConfirmSheet';
import ErrorBoundary from '../../components/ErrorBoundary';
import PagedList from '../../components/PagedList';
import PhotoViewer from '../../components/PhotoViewer';
import SearchField from '../../components/SearchField';
import Text from '../../components/Text';
import { formatAge } from '../../utils/dates';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('a confirmation', () => {
  function Question({ onConfirm }) {
    const [visible, setVisible] = useState(true);
    return (
      <ConfirmSheet
        visible={visible}
        title="Sign out?"
        confirmTitle="Yes"
        onConfirm={onConfirm}
        onClose={() => setVisible(false)}
      />
    );
  }

  test.each([
    ['Yes', 1],
    ['Cancel', 0],
    ['Close', 0],
  ])('answered with %s acts %i times, and only once its sheet has gone', async (answer, times) => {
    const onConfirm = jest.fn();
    render(<Question onConfirm={onConfirm} />);
    await screen.findByText('Sign out?');
    press(answer);
    expect(onConfirm).not.toHaveBeenCalled();
    await waitForElementToBeRemoved(() => screen.queryByText('Sign out?'));
    await waitFor(() => expect(onConfirm).toHaveBeenCalledTimes(times));
  });
});

test('a search is reported once typing pauses, and at once when cleared', async () => {
  const onSearch = jest.fn();
  render(<SearchField label="Search" value="" onSearch={onSearch} />);
  for (const text of ['d', 'de', 'dew ']) fireEvent.changeText(screen.getByLabelText('Search'), text);
  await waitFor(() => expect(onSearch).toHaveBeenCalled());
  screen.rerender(<SearchField label="Search" value="dew" onSearch={onSearch} />);
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('dew ');
  press('Clear search');
  expect(onSearch.mock.calls).toEqual([['dew'], ['']]);
});

test('a list shows a row that is on two pages once, and keeps its rows when the next page fails', () => {
  const pages = [{ items: [{ id: 'a' }, { id: 'b' }] }, { items: [{ id: 'b' }, { id: 'c' }] }];
  const query = {
    data: { pages },
    isFetchNextPageError: true,
    error: { code: 'internal' },
    fetchNextPage: jest.fn(),
  };
  render(<PagedList query={query} renderItem={({ id }) => <Text>{`Row ${id}`}</Text>} />);
  expect(screen.getAllByText(/^Row/)).toHaveLength(3);
  press('Try again');
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('the photo viewer opens on the chosen photo and can be closed', () => {
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation((uri, headers, report) => report(800, 600));
  const onClose = jest.fn();
  const urls = ['https://example.com/front.jpg', 'https://example.com/back.jpg'];
  render(<PhotoViewer urls={urls} index={1} onClose={onClose} />);
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a fault while drawing offers a retry in place of a blank screen', () => {
  const printed = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken on purpose');
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  isBroken = false;
  press('Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  printed.mockRestore();
});

test.each([
  ['2027-01-06T12:00:30Z', 'just now'],
  ['2027-01-06T11:59:01Z', 'just now'],
  ['2027-01-06T09:10:00Z', '2 hours ago'],
  ['2027-01-03T12:00:00Z', '3 days ago'],
])('at noon on 6 January, %s was %s', (time, words) => {
  expect(formatAge(time, Date.parse('2027-01-06T12:00:00Z'))).toBe(words);
});
