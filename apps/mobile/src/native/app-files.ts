/** A phone app has its files, and its store updates them. */
export async function keepAppFiles(_isInGame: () => boolean) {}
