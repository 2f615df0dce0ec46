import type { ApiConfig } from './api/client';
import type { CreateBilling } from './billing/billing';
import type { ClipboardService } from './device/clipboard';
import type { CryptoService } from './device/crypto';
import type { DatePickerService } from './device/datePicker';
import type { DocumentsService } from './device/documents';
import type { FilesService } from './device/files';
import type { KeyValueStorage } from './device/keyValueStorage';
import type { LinksService } from './device/links';
import type { LocationService } from './device/location';
import type { MapService } from './device/map';
import type { NetworkService } from './device/network';
import type { RemindersService } from './device/reminders';
import type { SecretsService } from './device/secrets';
import type { WakeLockService } from './device/wakeLock';

/** Everything outside the app's own code. The entry point passes it to App. */
export interface Services {
  api: ApiConfig;
  clipboard: ClipboardService;
  createBilling: CreateBilling;
  crypto: CryptoService;
  datePicker: DatePickerService;
  documents: DocumentsService;
  files: FilesService;
  links: LinksService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  reminders: RemindersService;
  secrets: SecretsService;
  storage: KeyValueStorage;
  wakeLock: WakeLockService;
}
