import { List } from '@cratefold/ui';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';

const CONTROLS = /^(button|tab|radio|checkbox)$/;

/** A row's label goes on after its title, as in "Blue, Joni Mitchell". */
function labelled(start: string) {
  return new RegExp(`^${escapeRegExp(start)}($|[,:] )`);
}

/** Like `findBy`, but it prints the screen once at the end and not at every try, which is slow. */
function waitToFind(wanted, query) {
  return waitFor(
    () => {
      const element = query();
      if (!element) throw new Error(`Not on the screen: ${wanted}`);
      return element;
    },
    {
      onTimeout: (error) =>
        new Error(
          `${error.message}\nIt shows: ${textsOf(screen.queryAllByText(/\w/)).join(' | ')}`,
        ),
    },
  );
}

function textsOf(elements) {
  return elements.map((text) => text.props.children);
}

/** The topmost control with this label, once it is there and enabled. */
export function control(label: string) {
  return waitToFind(label, () => {
    const topmost = screen
      .queryAllByLabelText(labelled(label))
      .findLast(({ props }) => CONTROLS.test(props.role));
    return !topmost?.props.accessibilityState.disabled && topmost;
  });
}

function find(label: string) {
  return waitToFind(label, () => screen.queryByLabelText(label));
}

export async function tap(...labels: string[]) {
  for (const label of labels) fireEvent.press(await control(label));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await find(label), text);
}

export async function flip(label: string) {
  const toggle = await screen.findByRole('switch', { name: label });
  fireEvent(toggle, 'valueChange', !toggle.props.value);
}

export async function drag(listLabel: string, from: number, to: number) {
  fireEvent(await find(listLabel), 'reorder', { from, to });
}

/** The list of the screen that is in view. */
export function listInView() {
  return screen.UNSAFE_getAllByType(List).findLast((list) => !isHiddenFromAccessibility(list));
}

export function scrollToEnd() {
  fireEvent(listInView(), 'endReached');
}

export function pullToRefresh() {
  act(() => listInView().props.refreshControl.props.onRefresh());
}

export async function scan(barcode: string) {
  fireEvent(await find('Camera'), 'read', barcode);
}

export async function expectToSee(text: string | RegExp) {
  expect(await waitToFind(text, () => screen.queryAllByText(text)[0])).toBeOnTheScreen();
}

export function expectNotToSee(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** A recycling list draws its rows in any order, and places each by its index. */
function rowIndexOf(element) {
  return element && (element.props.index ?? rowIndexOf(element.parent));
}

/** Expects these texts on the screen, from the top down. */
export function expectOrder(texts: string[]) {
  const any = new RegExp(`^(${texts.map(escapeRegExp).join('|')})$`);
  return waitFor(() =>
    expect(textsOf(sortBy(screen.queryAllByText(any), rowIndexOf))).toEqual(texts),
  );
}
