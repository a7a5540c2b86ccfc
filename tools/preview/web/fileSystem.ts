/** What the app uses of expo-file-system to read a picked file. In a browser its URI is a blob's. */
export class File {
  constructor(private readonly uri: string) {}

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(await (await fetch(this.uri)).arrayBuffer());
  }

  delete(): void {
    URL.revokeObjectURL(this.uri);
  }
}
