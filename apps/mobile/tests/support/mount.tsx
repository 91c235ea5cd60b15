import { render } from "@testing-library/react-native/pure";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Element } from "./elements";

// Testing Library sends events only to its last render, so all phones share one.
const apps = new Map<string, ReactElement>();
const view = render(<View />);

const redraw = () => view.rerender(<View>{[...apps.values()]}</View>);

export function mount(app: ReactElement): { root: Element; unmount(): void } {
  const id = crypto.randomUUID();
  apps.set(
    id,
    <View key={id} testID={id}>
      {app}
    </View>,
  );
  redraw();
  return {
    root: view.getByTestId(id),
    unmount() {
      apps.delete(id);
      redraw();
    },
  };
}
