import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';

const CONTROLS = /^(button|tab|radio|checkbox)$/;

/** A row's label goes on after its title, as in "Blue, Joni Mitchell". */
export function labelled(start: string) {
  return new RegExp(`^${escapeRegExp(start)}($|[,:] )`);
}

/** The topmost enabled control with this label, once there is one. */
export function control(label: string) {
  return waitFor(() => {
    const topmost = screen
      .getAllByLabelText(labelled(label))
      .findLast(({ props }) => CONTROLS.test(props.role));
    expect(topmost).toBeEnabled();
    return topmost;
  });
}

export async function tap(...labels: string[]) {
  for (const label of labels) fireEvent.press(await control(label));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function flip(label: string) {
  const toggle = await screen.findByRole('switch', { name: label });
  fireEvent(toggle, 'valueChange', !toggle.props.value);
}

export async function drag(listLabel: string, from: number, to: number) {
  fireEvent(await screen.findByLabelText(listLabel), 'reorder', { from, to });
}

export async function scan(barcode: string) {
  fireEvent(await screen.findByLabelText('Camera'), 'read', barcode);
}

export function expectToSee(text: string | RegExp) {
  return waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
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
    expect(sortBy(screen.getAllByText(any), rowIndexOf).map((text) => text.props.children)).toEqual(
      texts,
    ),
  );
}
