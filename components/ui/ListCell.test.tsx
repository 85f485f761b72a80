import { render, screen } from "@testing-library/react-native";

import { ListCell } from "./ListCell";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 64 } } };

test("a late layout event of a recycled cell reaches its new handler", () => {
  const newHandler = jest.fn();
  render(<ListCell onLayout={jest.fn()} />);
  const dispatchLayout = screen.root.props.onLayout;

  screen.rerender(<ListCell onLayout={newHandler} />);
  dispatchLayout(LAYOUT_EVENT);

  expect(newHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test("a late layout event of a removed cell is dropped", () => {
  const handler = jest.fn();
  render(<ListCell onLayout={handler} />);
  const dispatchLayout = screen.root.props.onLayout;

  screen.unmount();
  dispatchLayout(LAYOUT_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
