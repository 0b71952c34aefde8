import uuid from "react-native-uuid";

/** Names a write on the phone, so that sending it twice does it once. */
export const newId = (): string => uuid.v4();
