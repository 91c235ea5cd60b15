export { PlaceSheet } from "./PlaceSheet";
