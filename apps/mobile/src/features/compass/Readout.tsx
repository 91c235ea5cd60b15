import type { ComponentProps } from "react";
import { textScale } from "../../theme";
import { Text } from "../../ui";

/** The panel never scrolls, so its text grows only as far as leaves room for the map. */
export const Readout = (props: ComponentProps<typeof Text>) => (
  <Text maxFontSizeMultiplier={textScale.chrome} {...props} />
);
