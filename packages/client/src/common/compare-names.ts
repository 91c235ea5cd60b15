/** As people sort them: "Player 2" comes before "Player 10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;
