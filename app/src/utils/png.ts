const PREFIX = 'data:image/png;base64,';

export const pngUri = (base64: string) => PREFIX + base64;
export const pngBase64 = (uri: string) => uri.slice(PREFIX.length);
