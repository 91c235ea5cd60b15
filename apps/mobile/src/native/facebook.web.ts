// Facebook's SDK is linked into the phone builds alone.
export const hasFacebookLogin = (): boolean => false;

export const logInWithFacebook = async (_nonce: string): Promise<string | null> => null;
