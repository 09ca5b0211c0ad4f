// @types/qrcode would bring Node's global types into the phone's code.
declare module 'qrcode' {
  export function create(content: string): {
    modules: {size: number; data: Uint8Array};
  };
  export function toDataURL(
    content: string,
    options: {margin: number; scale: number},
  ): Promise<string>;
}
