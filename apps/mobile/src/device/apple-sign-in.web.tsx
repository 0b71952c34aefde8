import type * as Phone from "./apple-sign-in";

export const proveWithApple: typeof Phone.proveWithApple = async () => null;
export const AppleButton: typeof Phone.AppleButton = () => null;
