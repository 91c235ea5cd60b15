export { PersonSheet } from "./PersonSheet";
