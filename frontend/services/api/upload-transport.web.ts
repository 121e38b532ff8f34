export const uploadTransport = { chunkSize: 5 * 1024 * 1024 };
