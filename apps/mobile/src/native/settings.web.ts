/** A page may not open the browser's site settings. */
export const openAppSettings = async (): Promise<boolean> => false;

export const openLocationSettings = async (): Promise<void> => {};
