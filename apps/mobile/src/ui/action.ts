/** A labelled thing to do next, offered by a banner, a toast or an empty list. */
export interface Action {
  label: string;
  onPress(): void;
}
