import type { Feature } from "../../navigation";
import { BattlefieldEditorScreen } from "./BattlefieldEditorScreen";
import { BattlefieldsTab } from "./BattlefieldsTab";

export const battlefieldsFeature: Feature = {
  tabs: { Battlefields: { component: BattlefieldsTab } },
  screens: {
    BattlefieldEditor: { component: BattlefieldEditorScreen, path: "draw/:battlefieldId?" },
  },
};
