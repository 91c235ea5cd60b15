import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/root/App";
import { createServices } from "./src/root/services";

// Built as the bundle loads, because a phone that wakes the background task mounts no component.
const services = createServices();

registerRootComponent(() => createElement(App, { services }));
