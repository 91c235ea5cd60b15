import { describeStoreContract } from "@rtgo/testing";
import { openAppStore } from "./stores/app-store";
import { openGooglePlay } from "./stores/google-play";

describeStoreContract("a stand-in App Store", openAppStore);
describeStoreContract("a stand-in Google Play", openGooglePlay);
