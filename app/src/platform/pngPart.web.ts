export const pngPart = (image: string): Blob =>
  new File([Uint8Array.from(atob(image), byte => byte.charCodeAt(0))], 'signature.png', {type: 'image/png'});
