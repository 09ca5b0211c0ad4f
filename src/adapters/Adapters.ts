import type {AppAppearance} from './appearance/AppAppearance';
import type {CoreAdapters} from './CoreAdapters';
import type {FileDownloader} from './fileDownloader/FileDownloader';
import type {FilePicker} from './filePicker/FilePicker';
import type {LinkOpener} from './linkOpener/LinkOpener';
import type {LocalNotifications} from './notifications/LocalNotifications';
import type {Printer} from './printer/Printer';
import type {Scanner} from './scanner/Scanner';
import type {Sharing} from './sharing/Sharing';
import type {ViewCapture} from './viewCapture/ViewCapture';

/** Everything that an entry point passes to `App`. */
export interface Adapters extends CoreAdapters {
  appearance: AppAppearance;
  /** The API's address until the user enters another. Empty when the build has none. */
  defaultServerAddress: string;
  fileDownloader: FileDownloader;
  filePicker: FilePicker;
  linkOpener: LinkOpener;
  notifications: LocalNotifications;
  printer: Printer;
  scanner: Scanner;
  sharing: Sharing;
  viewCapture: ViewCapture;
}
