export * from "./agenda";
export * from "./roster";
