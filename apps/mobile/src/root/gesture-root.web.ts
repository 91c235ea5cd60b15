// In a browser the gestures need no root, so their library can come later, with the sheets.
export { View as GestureRoot } from "react-native";
