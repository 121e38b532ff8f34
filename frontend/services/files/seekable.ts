/** A local file in a form that the device's player can seek in. Only Android needs another form. */
export const seekable = async (uri: string) => uri;
