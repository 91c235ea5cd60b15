import type { Feature } from "../../navigation";
import { BattlefieldEditorScreen } from "./BattlefieldEditorScreen";
import { BattlefieldsBadge } from "./BattlefieldsBadge";
import { BattlefieldsTab } from "./BattlefieldsTab";

export const battlefieldsFeature: Feature = {
  tabs: { Battlefields: { component: BattlefieldsTab, Badge: BattlefieldsBadge } },
  screens: {
    BattlefieldEditor: { component: BattlefieldEditorScreen, path: "draw/:battlefieldId?" },
  },
};
