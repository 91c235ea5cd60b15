/** A version 4 UUID. Browsers hide `randomUUID` from plain HTTP, as on a club's own network. */
export function newId(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot, index: number) => {
    const digit = (digits[index] ?? 0) % 16;
    return (slot === "x" ? digit : 8 + (digit % 4)).toString(16);
  });
}
