export { BattlefieldPreview } from "./BattlefieldPreview";
