import type { DocumentPickerOptions } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

export interface Document {
  name: string;
  content: Uint8Array | string;
  /** As with some of Android's cloud providers. */
  hidesSize?: boolean;
}

interface Result {
  canceled: boolean;
  assets: { uri: string; name: string; size: number | null }[] | null;
}

/** The native half of expo-document-picker, over jest-expo's files. */
export class DocumentPickerStandIn {
  /** What the user picks next. Null backs out. */
  choice: Document | Error | null = null;
  /** The file that the app was last pointed at. */
  handedOut: File | null = null;
  private isOpen = false;

  constructor(private readonly show: () => Promise<void>) {}

  async getDocumentAsync({ copyToCacheDirectory }: DocumentPickerOptions): Promise<Result> {
    if (this.isOpen) throw new Error('Different document picking in progress');
    this.isOpen = true;
    await this.show();
    this.isOpen = false;
    if (this.choice instanceof Error) throw this.choice;
    if (!this.choice) return { canceled: true, assets: null };

    const { name, content, hidesSize } = this.choice;
    const file = new File(copyToCacheDirectory ? Paths.cache : 'content://documents', 'picked');
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    this.handedOut = file;
    return { canceled: false, assets: [{ uri: file.uri, name, size: hidesSize ? null : file.size }] };
  }
}
