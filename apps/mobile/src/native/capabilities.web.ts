export const hasPlatformMap = (): boolean => false;

export const hasBackgroundLocation: boolean = false;
